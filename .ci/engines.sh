# Functions that import an OSM extract and start PostgreSQL, OSRM and Nominatim
# on loopback. The caller sets PYTHON_PREFIX, ENGINE_DIRECTORY, POSTGRES_PORT,
# OSRM_PORT and NOMINATIM_PORT. Every log goes to $ENGINE_DIRECTORY/logs.

run_as_postgres() {
  (cd / && runuser -u postgres -- "$(pg_config --bindir)/$1" "${@:2}")
}

start_postgres() {
  local cluster_directory="$ENGINE_DIRECTORY/postgres"
  install -d -m 777 "$ENGINE_DIRECTORY/logs"
  install -d -o postgres "$cluster_directory"
  run_as_postgres initdb --auth=trust --encoding=UTF8 --locale=C.UTF-8 \
    --pgdata="$cluster_directory" >/dev/null
  # A failed statement and its error details contain the query's values.
  cat >>"$cluster_directory/postgresql.conf" <<CONFIGURATION
listen_addresses = '127.0.0.1'
port = $POSTGRES_PORT
log_min_error_statement = panic
log_error_verbosity = terse
fsync = off
CONFIGURATION
  run_as_postgres pg_ctl start --wait --pgdata="$cluster_directory" \
    --log="$ENGINE_DIRECTORY/logs/postgres.log" >/dev/null
  run_as_postgres createuser --port="$POSTGRES_PORT" www-data
  run_as_postgres createdb --port="$POSTGRES_PORT" throughline
}

stop_postgres() {
  run_as_postgres pg_ctl stop --mode=fast \
    --pgdata="$ENGINE_DIRECTORY/postgres" >/dev/null
}

# Usage: start_osrm EXTRACT.osm.pbf PROFILE.lua
start_osrm() {
  local package_directory="$PYTHON_PREFIX/lib/python3.12/site-packages/osrm"
  local dataset="$ENGINE_DIRECTORY/osrm/region"
  mkdir -p "$(dirname "$dataset")"
  cp "$1" "$dataset.osm.pbf"
  LUA_PATH="$package_directory/share/profiles/?.lua" \
    "$package_directory/bin/osrm-extract" -l ERROR -p "$2" "$dataset.osm.pbf"
  "$package_directory/bin/osrm-partition" -l ERROR "$dataset.osrm"
  "$package_directory/bin/osrm-customize" -l ERROR "$dataset.osrm"
  DISABLE_ACCESS_LOGGING=1 "$package_directory/bin/osrm-routed" -l ERROR \
    --algorithm mld --ip 127.0.0.1 --port "$OSRM_PORT" "$dataset.osrm" \
    >"$ENGINE_DIRECTORY/logs/osrm.log" 2>&1 &
}

# Usage: start_nominatim EXTRACT.osm.pbf
start_nominatim() {
  local project_directory="$ENGINE_DIRECTORY/nominatim"
  export NOMINATIM_DATABASE_DSN="pgsql:dbname=nominatim;host=127.0.0.1;port=$POSTGRES_PORT;user=postgres"
  mkdir -p "$project_directory"
  "$PYTHON_PREFIX/bin/nominatim" import --project-dir "$project_directory" \
    --osm-file "$1" --no-updates --offline --quiet
  # Nominatim logs a failed query with its values unless every logger is off.
  # PGAPPNAME lets the privacy test find its database connections.
  local log_configuration="$PWD/deploy/engines/nominatim-logging.json"
  (cd "$project_directory" && PGAPPNAME=nominatim exec "$PYTHON_PREFIX/bin/uvicorn" \
    --factory nominatim_api.server.falcon.server:run_wsgi \
    --host 127.0.0.1 --port "$NOMINATIM_PORT" \
    --no-access-log --log-config "$log_configuration") \
    >"$ENGINE_DIRECTORY/logs/nominatim.log" 2>&1 &
}

wait_until_listening() {
  curl --silent --output /dev/null --retry 60 --retry-delay 1 \
    --retry-connrefused "$1"
}
