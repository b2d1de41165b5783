#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a new PostgreSQL server, which is deleted afterwards.
set -euo pipefail

# Debian keeps the server's programs off the PATH.
bin=$(dirname "$(command -v initdb || printf '%s\n' /usr/lib/postgresql/*/bin/initdb | sort -V | tail -n 1)")
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => s.close(console.log('' + s.address().port)))")

# PostgreSQL refuses to run as root.
as_owner=(env)
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" --pgdata "$folder/data" "${@:2}" >/dev/null); }

trap 'postgres_tool pg_ctl stop --mode immediate || true; rm -rf "$folder"' EXIT
postgres_tool initdb --username postgres --auth trust --encoding UTF8 --no-locale
postgres_tool pg_ctl start --wait --log "$folder/log" --options "-h 127.0.0.1 -p $port -k $folder"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
