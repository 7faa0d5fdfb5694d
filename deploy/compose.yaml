name: twofold

x-service: &service
  restart: unless-stopped
  logging:
    driver: local
  security_opt: ['no-new-privileges:true']

# The password is kept out of the URL, where it would need percent-encoding.
x-database-client: &database-client
  DATABASE_URL: postgresql://twofold@database/twofold
  PGPASSWORD: &password ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}

services:
  database:
    <<: *service
    image: &postgres-image postgres:17
    environment:
      POSTGRES_USER: twofold
      POSTGRES_INITDB_ARGS: --data-checksums
      POSTGRES_PASSWORD: *password
    volumes: ['database:/var/lib/postgresql/data']
    networks: [storage]
    shm_size: 256mb
    healthcheck:
      # Over TCP, because the temporary server that initialises the volume listens only on its socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=twofold]
      interval: 5s
      start_period: 60s

  server:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    environment:
      <<: *database-client
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in deploy/.env}
      TRUSTED_PROXIES: 1
      # Passed through from .env when set there.
      LOG_LEVEL:
      RECORD_QUOTA_BYTES:
      FILE_QUOTA_BYTES:
      CALLS_PER_KEY_PER_MINUTE:
      OPEN_CALLS_PER_ADDRESS_PER_MINUTE:
      APPLE_TEAM_ID:
      ANDROID_CERT_FINGERPRINTS:
    networks: [storage, proxy]
    init: true
    read_only: true
    cap_drop: [ALL]
    depends_on:
      database: { condition: service_healthy }

  caddy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN:
    ports: ['80:80', '443:443', '443:443/udp']
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']
    networks: [default, proxy]

  backup:
    <<: *service
    image: *postgres-image
    command: [bash, -c, 'while true; do /scripts/backup.sh --if-due; sleep 600; done']
    environment:
      <<: *database-client
      BACKUP_DIRECTORY: /backups
      BACKUP_RETENTION_DAYS:
    volumes: ['./scripts:/scripts:ro', './backups:/backups']
    networks: [storage]
    init: true
    stop_signal: SIGTERM
    healthcheck:
      test: find /backups -name 'twofold-*.dump' -mmin -1560 | grep --quiet .
      interval: 5m
    depends_on:
      database: { condition: service_healthy }

networks:
  proxy: { internal: true }
  storage: { internal: true }

volumes:
  certificates:
  database:
