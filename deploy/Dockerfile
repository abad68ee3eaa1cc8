# The server and the map page. Build from the repository root:
#   docker build --file deploy/Dockerfile .
FROM node:24-bookworm AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build

FROM node:24-bookworm AS dependencies
WORKDIR /app
COPY package.json package-lock.json ./
COPY packages/server/package.json packages/server/
COPY packages/shared/package.json packages/shared/
# The repository's own install scripts need development dependencies.
RUN npm ci --omit=dev --ignore-scripts --workspace @throughline/server \
  && npm rebuild better-sqlite3

FROM node:24-bookworm-slim
WORKDIR /app
COPY --from=dependencies /app .
COPY --from=build /app/packages/server/dist packages/server/dist
COPY --from=build /app/packages/map/dist packages/map/dist
RUN install --directory --owner=node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIRECTORY=/data
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=30s CMD ["node", "--eval", \
  "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "packages/server/dist/server.js"]
