# Untested: this image has never been built. See docs/hosting.md.

FROM node:26-trixie AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts --no-audit --no-fund \
  && npm pack --pack-destination /tmp \
  && npm install --global --prefix /opt/aile-panosu --no-audit --no-fund \
    --allow-scripts=bcrypt,better-sqlite3 /tmp/aile-panosu-*.tgz

FROM node:26-trixie-slim
COPY --from=build /opt/aile-panosu /opt/aile-panosu
RUN install -d -o node -g node -m 700 /data
USER node
# On this HOST, the server refuses to start without TLS_CERT and TLS_KEY, or TRUST_PROXY.
ENV HOST=0.0.0.0 DATA_DIR=/data NODE_ENV=production PATH=/opt/aile-panosu/bin:$PATH
VOLUME /data
EXPOSE 3000
CMD ["aile-panosu"]
