import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, posix, sep } from 'node:path';
import subsetFont from 'subset-font';
import ranges from '../frontend/src/config/webFontRanges.json' with { type: 'json' };
import { ICON_NAMES } from '../frontend/src/theme/iconNames';

/** Git ignores it. `fonts.web.ts` and `IconGlyph.web.tsx` import from it. */
const FOLDER = 'frontend/webFonts';
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const NUNITO_WEIGHTS = ['500Medium', '700Bold', '900Black'];

/** Phones use no hinting, and the app no fractions or other forms of letters. */
const SUBSETTING = {
  targetFormat: 'woff2',
  noHinting: true,
  keepFeatures: ['kern', 'liga', 'locl', 'ccmp', 'mark'],
} as const;

const readFromPackage = (path: string): Buffer => readFileSync(new URL(import.meta.resolve(path)));

/** Reads CSS's notation, such as "U+20-7E, U+A0". */
function charactersOf(unicodeRange: string): string {
  const codes = unicodeRange.split(', ').flatMap((range) => {
    const [first = 0, last = first] = range
      .slice('U+'.length)
      .split('-')
      .map((hex) => parseInt(hex, 16));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
  return String.fromCodePoint(...codes);
}

async function writeSubset(name: string, source: string, text: string): Promise<void> {
  const font = await subsetFont(readFromPackage(source), text, SUBSETTING);
  writeFileSync(join(FOLDER, `${name}.woff2`), font);
}

/** Cuts the phones' fonts down to what the app draws, for the web build to take in. */
export async function makeWebFonts(): Promise<void> {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  for (const weight of NUNITO_WEIGHTS) {
    const source = `@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`;
    for (const [part, unicodeRange] of Object.entries(ranges)) {
      await writeSubset(`Nunito_${weight}.${part}`, source, charactersOf(unicodeRange));
    }
  }

  const codes = JSON.parse(readFromPackage(`${ICON_SET}/glyphmaps/Ionicons.json`).toString());
  const glyphs = Object.fromEntries(
    ICON_NAMES.map((name) => [name, String.fromCodePoint(codes[name])]),
  );
  writeFileSync(join(FOLDER, 'Ionicons.json'), JSON.stringify(glyphs));
  await writeSubset(
    'Ionicons.common',
    `${ICON_SET}/Fonts/Ionicons.ttf`,
    Object.values(glyphs).join(''),
  );
}

/** Has the page ask for its fonts beside its script, and not only once that has run. */
export function preloadFonts(webBuild: string): void {
  const links = readdirSync(webBuild, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.common\.\w+\.woff2$/.test(name))
    .map((name) => name.replaceAll(sep, posix.sep))
    .map((name) => `<link rel="preload" href="/${name}" as="font" crossorigin />`);
  const page = join(webBuild, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}
