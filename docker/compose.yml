# cp configs/.env.example configs/.env, fill it in, then:
# docker compose -f docker/compose.yml --env-file configs/.env up -d --build
name: junk-journal

services:
  postgres:
    image: postgres:17-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: journal
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in configs/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'journal']
      interval: 5s
      retries: 12

  server:
    build:
      context: ..
      dockerfile: docker/Dockerfile
    restart: unless-stopped
    init: true
    # The server gives requests under way 20 seconds.
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy
    deploy:
      replicas: ${SERVERS:-2}
    environment:
      DATABASE_URL: postgres://journal@postgres/journal
      # Apart from the address, so that it may hold any character.
      PGPASSWORD: ${POSTGRES_PASSWORD}
      # No port is published, so only nginx can reach the server.
      TRUST_PROXY: uniquelocal
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in configs/.env}
      MAIL_FROM: ${MAIL_FROM:?Set MAIL_FROM in configs/.env}
      LOG_LEVEL: ${LOG_LEVEL:-warn}
    volumes:
      - data:/data

  nginx:
    image: nginx:stable
    restart: unless-stopped
    depends_on:
      server:
        condition: service_healthy
        # nginx looks up the servers' addresses as it starts.
        restart: true
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./nginx/site.conf:/etc/nginx/conf.d/default.conf:ro
      - ${TLS_DIR:?Set TLS_DIR in configs/.env}:/etc/nginx/tls:ro

volumes:
  database:
  data:
