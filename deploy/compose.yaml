# Runs Standbook on one host, behind that host's TLS proxy. See docs/deployment.md.
name: standbook-production

services:
  server:
    build:
      context: ..
      dockerfile: backend/Dockerfile
    restart: unless-stopped
    init: true
    # The server finishes open requests and running jobs before it exits.
    stop_grace_period: 60s
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    env_file: .env
    environment:
      DATABASE_URL: mysql://standbook:${MYSQL_PASSWORD:?Set it in .env}@mysql:3306/standbook
    ports:
      - '127.0.0.1:3000:3000'
    volumes:
      - media:/data/media
    depends_on:
      mysql:
        condition: service_healthy

  mysql:
    image: mysql:8.4
    restart: unless-stopped
    environment:
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
      MYSQL_DATABASE: standbook
      MYSQL_USER: standbook
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?Set it in .env}
    volumes:
      - mysql-data:/var/lib/mysql
    healthcheck:
      test: ['CMD', 'mysqladmin', 'ping', '--host=127.0.0.1']
      interval: 3s
      retries: 30

volumes:
  media:
  mysql-data:
