import type { Theme } from '@react-navigation/native';
import { colors, fonts } from './tokens';

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: colors.action,
    background: colors.page,
    card: colors.bar,
    text: colors.primary,
    border: colors['card-outline'],
    notification: colors.knock,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.display, fontWeight: 'normal' },
  },
};
