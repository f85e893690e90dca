import type { Theme } from '@react-navigation/native';
import { colors, fonts } from './theme';

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: colors.brand.DEFAULT,
    background: colors.surface,
    card: colors.surface,
    text: colors.ink,
    border: colors.hairline,
    notification: colors.danger.solid,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.medium),
    bold: face(fonts.semibold),
    heavy: face(fonts.semibold),
  },
};
