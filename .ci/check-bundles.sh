#!/usr/bin/env bash
# Fails if a production bundle holds a string that occurs only in dev/ or test/.
set -euo pipefail

bundle_directories=(mobile/dist/web mobile/dist/native/_expo/static/js/{ios,android} server/dist)
dev_markers=('/dev/premium' '/dev/inbox' 'pawmanac.dev.purchase' '@pawmanac.test' 'pawmanac_dev' 'createDirectoryBlobStore')

for directory in "${bundle_directories[@]}"; do
  grep -rqF '/auth/verify' "$directory" || { echo "$directory holds no bundle" >&2; exit 1; }
done
for marker in "${dev_markers[@]}"; do
  grep -rqF "$marker" dev/client dev/server || { echo "marker $marker no longer occurs in dev/" >&2; exit 1; }
  if grep -rlF "$marker" "${bundle_directories[@]}"; then
    echo "the production files above contain the dev marker $marker" >&2
    exit 1
  fi
done
echo 'No production bundle holds anything from dev/.'
