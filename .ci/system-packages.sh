# Sourced by .ci/run. Installs Chromium, PostgreSQL and SeaweedFS where they are missing.

install_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@"
}

command -v chromium >/dev/null || install_packages chromium fonts-noto-cjk fonts-noto-color-emoji
compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || install_packages postgresql

# The S3-compatible store of the fault suite. Debian has no package of it.
if ! command -v weed >/dev/null; then
  seaweedfs_prefix="$PWD/.cache/seaweedfs"
  if [ ! -x "$seaweedfs_prefix/bin/weed" ]; then
    command -v micromamba >/dev/null || { echo 'neither weed nor micromamba is on PATH' >&2; exit 1; }
    micromamba create --yes --quiet --prefix "$seaweedfs_prefix" --override-channels --channel conda-forge 'seaweedfs=4.18'
  fi
  export PATH="$PATH:$seaweedfs_prefix/bin"
fi

if [ -z "${DATABASE_URL:-}" ]; then
  pg_isready -q -h 127.0.0.1 || pg_ctlcluster --skip-systemctl-redirect "$(ls /etc/postgresql | tail -n 1)" main start
  # A new Debian cluster asks for a password over TCP.
  if ! psql -w -h 127.0.0.1 -U postgres -c '' 2>/dev/null; then
    role_name="pawmanac_ci_$$"
    role_password=$(node -p 'crypto.randomUUID()')
    su postgres -c psql <<<"CREATE ROLE $role_name LOGIN CREATEDB PASSWORD '$role_password' IN ROLE pg_signal_backend"
    export DATABASE_URL="postgres://$role_name:$role_password@127.0.0.1:5432/postgres"
  fi
fi
