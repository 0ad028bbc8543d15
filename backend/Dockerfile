# Build from the repository's root, because the bundle includes domain/:
#   docker build -f backend/Dockerfile -t standbook-server .
FROM node:24-slim AS build
WORKDIR /repository/backend
COPY backend/package.json backend/package-lock.json ./
RUN npm ci
COPY tsconfig.base.json ../
COPY domain/src ../domain/src
COPY backend ./
RUN npm run build && npm prune --omit=dev

FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIRECTORY=/data/media
WORKDIR /app
COPY --from=build /repository/backend/node_modules node_modules
COPY --from=build /repository/backend/migrations migrations
COPY --from=build /repository/backend/public public
COPY --from=build /repository/backend/dist dist
RUN mkdir -p /data/media && chown node /data/media
USER node
VOLUME /data/media
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "dist/main.js"]
