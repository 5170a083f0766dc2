import { foldCase, normalizeText } from './turkish';

/** Where `aile-panosu home` serves. Android's plugin `withHomeTrust` names the host too. */
export const HOME_HOST = 'aile-panosu.local';
export const HOME_PORT = 8443;

const HOME_NETWORK_HOST = /\.local\.?$|^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/i;
/** As it is mistyped too, with its colon or a slash left out. */
const SCHEME = /\b(https?) ?(?:: ?\/{0,2}|\/\/) ?/;
const HOST_AND_PORT = /^([a-z0-9-]{1,63}(?:\.[a-z0-9-]{1,63})*|\[[0-9a-f:]+\])\.?(?::(\d{1,5}))?$/;
const MAX_HOST_LENGTH = 253;
const MAX_PORT = 65_535;
const USUAL_PORTS: Record<string, number> = { http: 80, https: 443 };

export const hostOf = (address: string): string => address.replace(/^\w+:\/\/|:\d+$/g, '');

export const isHomeNetworkHost = (host: string): boolean => HOME_NETWORK_HOST.test(host);

/** The origin in whatever was typed or pasted, a whole share message included. */
export function parseServerAddress(text: string): string | null {
  const folded = foldCase(normalizeText(text));
  const [before = '', scheme, after] = folded.split(SCHEME, 3);
  const [firstPart = ''] = (after ?? before).split(/[/?#\r\n]/, 1);
  // Keyboards put a space after a dot, and a Turkish keypad has a comma in its place.
  const tidied = firstPart
    .split(/([.,:])/)
    .map((piece) => (piece === ',' ? '.' : piece.trim()))
    .join('');
  const [, host, typedPort] = HOST_AND_PORT.exec(tidied) ?? [];
  if (!host || host.length > MAX_HOST_LENGTH) return null;

  const protocol = scheme ?? 'https';
  const isHome = scheme ? host === HOME_HOST : isHomeNetworkHost(host);
  const unsaidPort = isHome ? HOME_PORT : USUAL_PORTS[protocol];
  const port = Number(typedPort ?? unsaidPort);
  if (port < 1 || port > MAX_PORT) return null;
  return `${protocol}://${host}${port === USUAL_PORTS[protocol] ? '' : `:${port}`}`;
}
