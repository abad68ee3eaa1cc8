# OSRM and Nominatim from their makers' packages, at the versions that CI tests.
FROM python:3.12-slim-bookworm
RUN apt-get update \
  && apt-get install --yes --no-install-recommends \
    curl g++ libicu-dev osm2pgsql pkg-config postgresql-client \
  && rm -rf /var/lib/apt/lists/*
COPY .ci/requirements.txt /tmp/
RUN pip install --no-cache-dir --requirement /tmp/requirements.txt
COPY deploy/engines/nominatim-logging.json /etc/
COPY deploy/osrm/throughline.lua /profiles/
ENV PATH="/usr/local/lib/python3.12/site-packages/osrm/bin:$PATH" \
  LUA_PATH="/usr/local/lib/python3.12/site-packages/osrm/share/profiles/?.lua"
