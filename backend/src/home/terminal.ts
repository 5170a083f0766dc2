import { X509Certificate } from 'node:crypto';
import { styleText } from 'node:util';
import { HOME_HOST, isHomeNetworkHost } from '@aile-panosu/core';
import { renderUnicodeCompact } from 'uqr';
import { EVERY_ADDRESS } from '../config/settings';

// A parent reads these, so each is in Turkish too.

export const NAME_TAKEN = `
Bu ağda başka bir cihaz ${HOME_HOST} adını kullanıyor. O kapanana kadar yalnızca IP adresi çalışır.
Another device on this network is ${HOME_HOST}. Until it stops, only the address works.`;

export function describeNoNetwork(host: string): string {
  if (host === EVERY_ADDRESS || isHomeNetworkHost(host)) {
    return `
Bu bilgisayar bir ev ağında değil. Ağa bağlanınca telefonlar için karekod burada görünecek.
This computer is on no home network. The code for phones appears here once it is.`;
  }
  return `
Telefonlar ${host} adresine ulaşamaz. HOST ayarını kaldırıp yeniden başlatın.
Phones cannot reach ${host}. Remove the setting HOST and start again.`;
}

/** In colours of its own, since a light terminal would show it in the negative. */
function drawQrCode(text: string): string {
  const lines = renderUnicodeCompact(text, { border: 3 }).split('\n');
  return lines
    .map((line) => `  ${styleText('whiteBright', styleText('bgBlack', line))}`)
    .join('\n');
}

export function describePhoneSetup(guideUrl: string, root: string): string {
  const bytes = new X509Certificate(root).fingerprint256.split(':');
  return `
Aynı Wi-Fi’daki her telefonun kamerasıyla bu karekodu okutun.
Scan this with the camera of each phone on the same Wi-Fi.

${drawQrCode(guideUrl)}
  ${guideUrl}

Sertifikanın parmak izi / The certificate's fingerprint (SHA-256):
  ${bytes.slice(0, 16).join(' ')}
  ${bytes.slice(16).join(' ')}`;
}
