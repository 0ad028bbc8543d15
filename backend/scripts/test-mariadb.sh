#!/usr/bin/env bash
# Runs the server's tests on a temporary MariaDB instance. Arguments go to Jest.
# Needs Debian's mariadb-server-core and mariadb-client-core.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly START_TIMEOUT_S=60
readonly PORT=${MARIADB_PORT:-3310}
work_directory=$(mktemp -d)
readonly work_directory
readonly server_options=(--no-defaults --user="$(id -un)" --datadir="$work_directory/data")
server_pid=''

export PATH=$PATH:/usr/sbin

clean_up() {
  if [[ -n $server_pid ]] && kill "$server_pid"; then
    wait "$server_pid" || true
  fi
  rm -rf "$work_directory"
}
trap clean_up EXIT

mariadb-install-db "${server_options[@]}" --auth-root-authentication-method=normal >/dev/null
mariadbd "${server_options[@]}" --bind-address=127.0.0.1 --port="$PORT" \
  --socket="$work_directory/socket" --max-connections=500 --innodb-flush-log-at-trx-commit=0 \
  >"$work_directory/server.log" 2>&1 &
server_pid=$!

until mariadb --no-defaults --socket="$work_directory/socket" --user=root --execute='SELECT VERSION()' 2>/dev/null; do
  if ((SECONDS > START_TIMEOUT_S)); then
    cat "$work_directory/server.log"
    echo "MariaDB did not start on MARIADB_PORT=$PORT within $START_TIMEOUT_S s" >&2
    exit 1
  fi
  sleep 0.5
done

TEST_DATABASE_URL=mysql://root@127.0.0.1:$PORT npm test -- "$@"
