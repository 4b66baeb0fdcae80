import { StyleSheet } from 'react-native';

/** Android needs one family per weight when fonts load at run time. */
export const FONT_FAMILY = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const TEXT_VARIANTS = StyleSheet.create({
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 34, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONT_FAMILY.semiBold, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** `fixed` is for the tab bar and charts, whose columns cannot grow with the text. */
export const MAX_FONT_SCALE = { regular: 2, fixed: 1.15 } as const;
