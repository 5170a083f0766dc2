import text from './guideText.json';

export type Device = keyof typeof text.devices;

export const DEVICE_PATHS: Record<Device, string> = {
  android: '/android',
  ios: '/iphone',
  computer: '/bilgisayar',
};
export const CERTIFICATE_PATH = '/aile-panosu.crt';

interface AppAddresses {
  byName: string;
  byNumber: string;
}

/** The app's colours. Its fonts stay behind HTTPS, like all else of it. */
const STYLE = `
  :root { --page: #fff9f3; --card: #fff; --line: #f1e4d3; --text: #3b342f; --muted: #6b635d; --link: #6450b8 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #1d1a26; --card: #292535; --line: #3b3549; --text: #f6f0e8; --muted: #bdb5c6; --link: #c2b4f7 }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 ui-rounded, system-ui, sans-serif }
  main { max-width: 34rem; margin: auto; padding: 16px; overflow-wrap: anywhere }
  h1 { font-size: 1.6rem; margin: 8px 0 }
  h2 { font-size: 1.2rem; margin: 0 0 12px }
  section { margin: 16px 0; padding: 20px; border: 1.5px solid var(--line); border-radius: 28px; background: var(--card) }
  ul { margin: 12px 0 0; padding-left: 20px }
  li + li { margin-top: 8px }
  p { margin: 12px 0 0; color: var(--muted) }
  a { display: inline-block; padding: 10px 0; color: var(--link); font-weight: 700 }
  nav { display: flex; flex-wrap: wrap; gap: 4px; margin-top: 16px }
  nav a, .button { border-radius: 24px; text-align: center; text-decoration: none }
  nav a { flex: auto; padding: 10px 8px; font-size: 0.9rem; line-height: 1.5rem; background: var(--card) }
  .button { display: block; padding: 16px }
  .button, nav a[aria-current] { background: #6f5bc4; color: #fff }
  a:active { opacity: 0.7 }`;

const list = (lines: string[]): string =>
  `<ul>${lines.map((line) => `<li>${line}</li>`).join('')}</ul>`;

function deviceChoice(shown: Device): string {
  const links = (Object.keys(DEVICE_PATHS) as Device[]).map((device) => {
    const current = device === shown ? ' aria-current="page"' : '';
    return `<a href="${DEVICE_PATHS[device]}"${current}>${text.devices[device].label}</a>`;
  });
  return `<nav aria-label="${text.deviceChoice}">${links.join('')}</nav>`;
}

/** Holds nothing that a caller sent, so nothing needs escaping. */
export function renderGuide(device: Device, { byName, byNumber }: AppAddresses): string {
  const steps = text.devices[device];
  // Safari offers to install a certificate that it opens. Android needs it as a file.
  const download = device === 'ios' ? '' : ' download';
  return `<!doctype html>
<html lang="tr">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${text.title}</title>
<style>${STYLE}</style>
<main>
  <h1>${text.title}</h1>
  <p>${text.lead}</p>
  ${deviceChoice(device)}
  <section>
    <h2>1. ${text.headings.trust}</h2>
    <a class="button" href="${CERTIFICATE_PATH}"${download}>${text.download}</a>
    ${list(steps.trust)}
  </section>
  <section>
    <h2>2. ${text.headings.compare}</h2>
    ${list(steps.compare)}
    <p>${text.whyCompare}</p>
  </section>
  <section>
    <h2>3. ${text.headings.open}</h2>
    <a class="button" href="${byName}" target="_blank">${text.open}</a>
    <p>${text.warning}</p>
    <p>${text.noName}</p>
    <a href="${byNumber}" target="_blank">${byNumber}</a>
  </section>
  <section>
    <h2>4. ${text.headings.install}</h2>
    ${list(steps.install)}
    <p>${text.away}</p>
  </section>
</main>
</html>`;
}
