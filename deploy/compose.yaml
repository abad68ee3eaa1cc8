# One host that runs the proxy, the server and both engines. Only the proxy
# publishes ports. See docs/deployment.md.
name: throughline

x-engine: &engine
  build:
    context: ..
    dockerfile: deploy/engines/Dockerfile
  init: true
  networks: [engines]
  volumes:
    - ${STORAGE_DIRECTORY:?}/${DATASET:?}:/dataset
  working_dir: /dataset

x-nominatim-environment: &nominatim-environment
  NOMINATIM_DATABASE_DSN: pgsql:dbname=nominatim_${DATASET:?};host=nominatim-database;user=postgres;password=${NOMINATIM_PASSWORD:?}

services:
  proxy:
    image: caddy:2.11
    restart: unless-stopped
    ports: ['80:80', '443:443', '443:443/udp']
    networks: [public]
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    init: true
    stop_grace_period: 15s
    networks: [public, engines]
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      OSRM_URL: http://osrm:5000
      NOMINATIM_URL: http://nominatim:8088
      TRUSTED_PROXIES: uniquelocal
      DATABASE_URL: ${DATABASE_URL:-}
      API_RATE_LIMIT: ${API_RATE_LIMIT:-}
      TILE_RATE_LIMIT: ${TILE_RATE_LIMIT:-}
      LINK_RATE_LIMIT: ${LINK_RATE_LIMIT:-}
      ANDROID_PACKAGE_NAME: ${ANDROID_PACKAGE_NAME:-}
      ANDROID_CERTIFICATE_FINGERPRINTS: ${ANDROID_CERTIFICATE_FINGERPRINTS:-}
      APPLE_APP_IDS: ${APPLE_APP_IDS:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    volumes:
      # Shared routes outlive a dataset, so only its two files are mounted.
      - shared-routes:/data
      - ${STORAGE_DIRECTORY:?}/${DATASET:?}/tiles.mbtiles:/data/tiles.mbtiles:ro
      - ${STORAGE_DIRECTORY:?}/${DATASET:?}/businesses.sqlite:/data/businesses.sqlite:ro
    logging:
      driver: local

  # The engines' error messages can quote a request, so their output is discarded.
  osrm:
    <<: *engine
    restart: unless-stopped
    environment:
      DISABLE_ACCESS_LOGGING: '1'
    command: osrm-routed -l ERROR --algorithm mld --port 5000 region.osrm
    healthcheck:
      test: curl --silent --output /dev/null http://127.0.0.1:5000/
      interval: 10s
      start_period: 30m
    logging:
      driver: none

  nominatim:
    <<: *engine
    restart: unless-stopped
    depends_on: &after-database
      nominatim-database:
        condition: service_healthy
    environment: *nominatim-environment
    command: >-
      uvicorn --factory nominatim_api.server.falcon.server:run_wsgi
      --host 0.0.0.0 --port 8088 --workers ${NOMINATIM_WORKERS:-4}
      --no-access-log --log-config /etc/nominatim-logging.json
    healthcheck:
      test: curl --silent --fail --output /dev/null http://127.0.0.1:8088/status
      interval: 10s
      start_period: 1m
    logging:
      driver: none

  nominatim-database:
    image: postgis/postgis:15-3.5
    restart: unless-stopped
    networks: [engines]
    shm_size: 1gb
    environment:
      POSTGRES_PASSWORD: ${NOMINATIM_PASSWORD:?}
    command: >-
      postgres -c log_min_error_statement=panic -c log_error_verbosity=terse
      -c shared_buffers=2GB -c maintenance_work_mem=2GB -c max_wal_size=4GB
    configs:
      - source: nominatim-role
        target: /docker-entrypoint-initdb.d/nominatim-role.sql
    volumes:
      - ${STORAGE_DIRECTORY:?}/postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username postgres
      interval: 5s
      start_period: 1m
    logging:
      driver: none

  import-osrm:
    <<: *engine
    profiles: [import]
    command:
      - sh
      - -ec
      - |
        osrm-extract --profile /profiles/throughline.lua region.osm.pbf
        osrm-partition region.osrm
        osrm-customize region.osrm

  import-nominatim:
    <<: *engine
    profiles: [import]
    depends_on: *after-database
    environment: *nominatim-environment
    command: nominatim import --osm-file region.osm.pbf --no-updates --offline

configs:
  nominatim-role:
    content: CREATE ROLE "www-data";

networks:
  public:
  engines:
    internal: true

volumes:
  certificates:
  shared-routes:
