import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Archivo_400Regular',
  semiBold: 'Archivo_600SemiBold',
  display: 'Poppins_600SemiBold',
} as const;

/** The font scale limit in headers and fixed-size cells, which cannot grow with their text. */
export const CONSTRAINED_MAX_FONT_SCALE = 1.4;

export const textStyles = {
  largeTitle: { fontFamily: fonts.display, fontSize: 26, lineHeight: 36 },
  number: { fontFamily: fonts.display, fontSize: 20, lineHeight: 28 },
  largeStem: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 32 },
  stem: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  reading: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
