FROM node:22-trixie-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
COPY backend/package.json backend/
COPY contract/package.json contract/
# The workspaces leave out the phone's packages. Scripts stay off: the root's sets up Git hooks.
RUN npm ci --workspaces --ignore-scripts
COPY contract contract
COPY backend backend
RUN npm run build
RUN npm ci --workspace backend --omit dev --ignore-scripts && rm -r backend/src backend/browser

FROM node:22-trixie-slim
# For backups. It must be at least as new as the PostgreSQL in deploy/compose.yaml.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends postgresql-client-17 \
  && rm -rf /var/lib/apt/lists/* \
  && install --directory --owner node --group node --mode 700 /data
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/backend backend
ENV NODE_ENV=production DATA_DIR=/data NPM_CONFIG_UPDATE_NOTIFIER=false
USER node
EXPOSE 4000 4001/tcp 4001/udp
CMD ["node", "backend/dist/main.js"]
