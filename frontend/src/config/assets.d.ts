declare module '*.png' {
  import type { ImageSourcePropType } from 'react-native';

  const picture: ImageSourcePropType;
  export default picture;
}

declare module '*.woff2' {
  const font: string;
  export default font;
}

/** The build writes it, and the type check must pass before that. */
declare module '*/webFonts/Ionicons.json' {
  const glyphs: Record<string, string>;
  export default glyphs;
}
