import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Archivo_400Regular',
  semiBold: 'Archivo_600SemiBold',
  display: 'Poppins_600SemiBold',
} as const;

export const textStyles = {
  hero: { fontFamily: fonts.display, fontSize: 44, lineHeight: 56 },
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
