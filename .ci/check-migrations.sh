#!/usr/bin/env bash
# Fails if a committed migration or version fixture was changed, or if the schema lacks a migration.
set -euo pipefail

immutable_paths=('server/db/migrations/*.sql' test/fixtures/versions)
change_options=(--no-renames --diff-filter=DM --name-only)

changed_files=$(
  git log --format= "${change_options[@]}" -- "${immutable_paths[@]}"
  git diff HEAD "${change_options[@]}" -- "${immutable_paths[@]}"
)
if [ -n "$changed_files" ]; then
  printf 'these files were changed after their first commit; add a new file instead:\n%s\n' "$changed_files" >&2
  exit 1
fi

migrations_before=$(ls server/db/migrations)
npm run --silent db:generate </dev/null >/dev/null
if [ "$migrations_before" != "$(ls server/db/migrations)" ]; then
  echo 'server/db/schema had changes without a migration; commit the one that was just generated' >&2
  exit 1
fi
echo 'The migrations are unchanged and match the schema.'
