# The build context is the repository root.
FROM node:24-slim AS build
WORKDIR /app
COPY package.json package-lock.json tsconfig.base.json ./
COPY protocol/package.json protocol/tsconfig.json protocol/
COPY backend/package.json backend/tsconfig.json backend/nest-cli.json backend/
# npm 10 runs a workspace's prepare script despite --ignore-scripts, and that script needs sources and a compiler.
RUN npm pkg delete scripts.prepare --workspace protocol
RUN npm ci --ignore-scripts --workspace backend --include-workspace-root
COPY protocol/src protocol/src
COPY backend/src backend/src
RUN npm run build

FROM node:24-slim AS dependencies
WORKDIR /app
COPY package.json package-lock.json ./
COPY backend/package.json backend/
COPY --from=build /app/protocol/package.json protocol/
RUN npm ci --ignore-scripts --workspace backend --omit dev --omit optional

FROM node:24-slim AS runtime
WORKDIR /app
ENV NODE_ENV=production
COPY --from=dependencies /app .
COPY --from=build /app/protocol/dist protocol/dist
COPY --from=build /app/backend/dist backend/dist
USER node
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "backend/dist/main.js"]
