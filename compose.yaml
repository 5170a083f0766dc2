# Untested: this file has been validated, but never run. See docs/hosting.md.

# A fixed name keeps the same volumes when the project moves to another folder.
name: aile-panosu

services:
  app:
    build: .
    init: true
    restart: unless-stopped
    ports: ['443:3000']
    environment:
      DATABASE_URL: postgres://aile_panosu@database/aile_panosu
      # Apart from the address, so that it may hold any character.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Choose a password for the database}
      TLS_CERT: /run/secrets/tls_cert
      TLS_KEY: /run/secrets/tls_key
      PUBLIC_URL: ${PUBLIC_URL:?Give the https address at which parents reach the server}
      OPERATOR_NAME: ${OPERATOR_NAME:-}
      OPERATOR_CONTACT: ${OPERATOR_CONTACT:-}
      HOSTING_COUNTRY: ${HOSTING_COUNTRY:-}
      RATE_LIMIT_FACTOR: ${RATE_LIMIT_FACTOR:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    secrets: [tls_cert, tls_key]
    volumes: ['backups:/data']
    networks: [default, private]
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: aile_panosu
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Choose a password for the database}
    volumes: ['database:/var/lib/postgresql/data']
    networks: [private]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username aile_panosu
      interval: 5s
      retries: 12

secrets:
  tls_cert:
    file: ${TLS_CERT:?Give the path of the certificate chain}
  tls_key:
    file: ${TLS_KEY:?Give the path of the private key}

networks:
  private: { internal: true }

volumes:
  backups:
  database:
