import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export const TYPOGRAPHY = {
  amount: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  sectionTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Body text scales to 200%. Headlines are large already, and scale less, as on both platforms. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontSize >= 24 ? 1.4 : 2;
}
