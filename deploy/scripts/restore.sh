#!/usr/bin/env bash
# Replaces the contents of DATABASE_URL with a dump from backup.sh. On any error the database is unchanged.
set -euo pipefail

: "${DATABASE_URL:?must be set}"
if [[ $# -ne 1 ]]; then
  echo 'Usage: restore.sh DUMP_FILE' >&2
  exit 2
fi
dump_file=$1

run_sql() {
  psql --no-psqlrc --quiet --tuples-only --no-align --set=ON_ERROR_STOP=1 --dbname="$DATABASE_URL"
}

dump_contents=$(pg_restore --list "$dump_file")
if [[ $dump_contents != *'TABLE DATA public households '* ]]; then
  echo "$dump_file is not a Twofold dump: it has no households table" >&2
  exit 1
fi

# A request that spans the restore could validate its head before it and commit after it, hiding the restore from that phone.
connection_count=$(run_sql <<<"
  SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND application_name LIKE 'twofold%'")
if [[ $connection_count -gt 0 ]]; then
  echo "Stop every Twofold server first: the database has $connection_count of their connections" >&2
  exit 1
fi

# pg_restore --clean would keep tables that are newer than the dump, and their migrations would then fail.
# psql --single-transaction would commit a truncated dump, so COMMIT is sent only after pg_restore succeeds.
{
  echo 'BEGIN; SET client_min_messages = warning; DROP SCHEMA public CASCADE; CREATE SCHEMA public;'
  pg_restore --no-owner --no-privileges --file=- "$dump_file" && echo 'COMMIT; ANALYZE;'
} | run_sql >/dev/null

echo "Restored $dump_file"
