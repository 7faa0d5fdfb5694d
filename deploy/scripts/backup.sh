#!/usr/bin/env bash
# Dumps DATABASE_URL into BACKUP_DIRECTORY, prints the dump's path and deletes expired dumps.
# With --if-due, does nothing while a dump under 24 hours old exists.
set -euo pipefail
umask 077

: "${DATABASE_URL:?must be set}" "${BACKUP_DIRECTORY:?must be set}"
retention_days=${BACKUP_RETENTION_DAYS:-14}
if [[ ! $retention_days =~ ^[1-9][0-9]*$ ]]; then
  echo "BACKUP_RETENTION_DAYS must be a positive integer, got '$retention_days'" >&2
  exit 2
fi
if [[ -n $* && $* != --if-due ]]; then
  echo 'Usage: backup.sh [--if-due]' >&2
  exit 2
fi

mkdir -p "$BACKUP_DIRECTORY"
cd "$BACKUP_DIRECTORY"
if [[ $* == --if-due && -n $(find . -maxdepth 1 -name 'twofold-*.dump' -mmin -1440) ]]; then
  exit 0
fi

# Left by a run that was killed.
find . -maxdepth 1 -name '.twofold-partial.*' -mmin +60 -delete

# Renamed only when complete, so that every twofold-*.dump can be restored.
partial_file=$(mktemp .twofold-partial.XXXXXX)
trap 'rm -f "$partial_file"' EXIT
pg_dump --format=custom --compress=1 --file="$partial_file" --dbname="$DATABASE_URL"
dump_file=twofold-$(date -u +%Y%m%dT%H%M%SZ).dump
mv "$partial_file" "$dump_file"

# The newest retention_days dumps stay whatever their age, so that the first run after an outage cannot expire them all.
dump_files=(twofold-*.dump)
for ((index = 0; index < ${#dump_files[@]} - retention_days; index++)); do
  find "${dump_files[index]}" -mmin "+$((retention_days * 1440))" -delete
done

echo "$PWD/$dump_file"
