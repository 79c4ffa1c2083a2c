import { Manrope_300Light } from '@expo-google-fonts/manrope/300Light';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

export const FONT_ASSETS = {
  Manrope_300Light,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
};

export const FONT_FAMILIES = {
  light: 'Manrope_300Light',
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

const { medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 37, letterSpacing: -1.2 },
  title: { fontFamily: bold, fontSize: 27, lineHeight: 32, letterSpacing: -0.9 },
  heading: { fontFamily: bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.5 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.3 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
};
