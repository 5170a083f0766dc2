import { Asset } from 'expo-asset';
import icons from '../../../webFonts/Ionicons.common.woff2';
import regular from '../../../webFonts/Nunito_500Medium.common.woff2';
import rareRegular from '../../../webFonts/Nunito_500Medium.rare.woff2';
import bold from '../../../webFonts/Nunito_700Bold.common.woff2';
import rareBold from '../../../webFonts/Nunito_700Bold.rare.woff2';
import black from '../../../webFonts/Nunito_900Black.common.woff2';
import rareBlack from '../../../webFonts/Nunito_900Black.rare.woff2';
import ranges from '../../config/webFontRanges.json';
import { fontFamilies } from '../../theme';

function addFace(name: string, file: string, unicodeRange?: string): FontFace {
  const face = new FontFace(name, `url(${Asset.fromModule(file).uri})`, { unicodeRange });
  document.fonts.add(face);
  return face;
}

/** The browser tries the later face first, and fetches the rare letters only to draw one. */
function addWeight(name: string, common: string, rare: string): FontFace {
  addFace(name, rare, ranges.rare);
  return addFace(name, common, ranges.common);
}

/** `scripts/webFonts.ts` cuts these from the phones' fonts. expo-font cannot split one by letters. */
export async function loadFonts(): Promise<void> {
  const faces = [
    addWeight(fontFamilies.regular, regular, rareRegular),
    addWeight(fontFamilies.bold, bold, rareBold),
    addWeight(fontFamilies.black, black, rareBlack),
    addFace(fontFamilies.icons, icons),
  ];
  await Promise.all(faces.map((face) => face.load()));
}
