# Copy settings.example to .env and fill it in. docs/hosting.md has the steps.
name: porchlight

x-always-on: &always-on
  restart: unless-stopped
  # Unlike the default driver, this one clears out old logs.
  logging:
    driver: local

services:
  server:
    <<: *always-on
    build: ..
    init: true
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://porchlight@database/porchlight
      # Apart from the address, so that it needs no URL escapes.
      PGPASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      # Caddy is in another container. Port 4000 is not published, so it is the one way in.
      BIND_ADDRESS: 0.0.0.0
      TRUST_PROXY: 1
      SERVER_NAME: ${SERVER_NAME:-}
      APP_DOWNLOAD_URL: ${APP_DOWNLOAD_URL:-}
      CALL_DOMAIN: ${CALL_DOMAIN:-}
      CALL_PORT: ${CALL_PORT:-4001}
      WRITES_PER_MINUTE: ${WRITES_PER_MINUTE:-}
    ports:
      - ${CALL_PORT:-4001}:${CALL_PORT:-4001}/udp
      - ${CALL_PORT:-4001}:${CALL_PORT:-4001}/tcp
    volumes:
      - files:/data
      - /var/backups/porchlight:/var/backups/porchlight

  database:
    <<: *always-on
    # A later major version cannot read this one's volume. Move by a backup and a restore.
    image: postgres:17-trixie
    environment:
      POSTGRES_USER: porchlight
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C.UTF-8
    healthcheck:
      # Over TCP, because the socket answers while the first start is still setting up.
      test: pg_isready --host=127.0.0.1 --username=porchlight
      interval: 5s
      retries: 30
    volumes:
      - database:/var/lib/postgresql/data

  caddy:
    <<: *always-on
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
      UPSTREAM: server:4000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  files:
  database:
  certificates:
