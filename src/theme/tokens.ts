import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, round: 999 } as const;

export const touchSizes = { minimum: 48, primary: 56, gloved: 64 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  plate: 'RobotoCondensed_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** A line height would misalign the text of an iOS input, and a field draws its own focus border. */
export const inputTextStyle = {
  fontFamily: textVariants.body.fontFamily,
  fontSize: textVariants.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} satisfies TextStyle;

export type TextVariant = keyof typeof textVariants;
