import { X509Certificate } from 'node:crypto';
import { HOME_HOST } from '@aile-panosu/core';
import express, { type Express, type Request } from 'express';
import helmet from 'helmet';
import { CERTIFICATE_PATH, DEVICE_PATHS, renderGuide, type Device } from './guidePage';

const nothingButItself = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
  },
  // These three are for HTTPS.
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

/** An iPad calls itself a Mac with Safari, and a large Android tablet a Linux computer. */
function deviceOf(request: Request): Device {
  const agent = request.get('user-agent') ?? '';
  if (/Android|Linux/.test(agent)) return 'android';
  return /iPhone|iPad|Macintosh.*Version\//.test(agent) ? 'ios' : 'computer';
}

/** All that goes over plain HTTP: the guide, and the public certificate. */
export function buildGuide(root: string, appPort: number): Express {
  const pageFor = (device: Device, { socket }: Request): string =>
    renderGuide(device, {
      byName: `https://${HOME_HOST}:${appPort}`,
      byNumber: `https://${socket.localAddress}:${appPort}`,
    });

  const guide = express().use(nothingButItself);
  guide.get('/', (request, response) => response.send(pageFor(deviceOf(request), request)));
  for (const [device, path] of Object.entries(DEVICE_PATHS)) {
    guide.get(path, (request, response) => response.send(pageFor(device as Device, request)));
  }
  guide.get(CERTIFICATE_PATH, (_request, response) =>
    response.type('application/x-x509-ca-cert').send(new X509Certificate(root).raw),
  );
  return guide.use((_request, response) => response.sendStatus(404));
}
