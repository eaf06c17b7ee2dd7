import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createTheme, type CreateThemeOptions, type ThemeMode } from '@rneui/themed';

import { MIN_TOUCH_SIZE, radii, spacing } from './consts/layout';
import { darkPalette, lightPalette, type Palette } from './consts/palette';
import { fonts, textStyles } from './consts/typography';

function createComponentTheme(mode: ThemeMode, palette: Palette): CreateThemeOptions {
  const colors = { primary: palette.primary, divider: palette.border, disabled: palette.outline };
  return createTheme({
    mode,
    lightColors: colors,
    darkColors: colors,
    components: {
      Button: {
        radius: MIN_TOUCH_SIZE / 2,
        buttonStyle: {
          minHeight: MIN_TOUCH_SIZE,
          paddingVertical: spacing.xs,
          paddingHorizontal: spacing.md,
          gap: spacing.sm,
          borderWidth: 1,
        },
        titleStyle: { ...textStyles.heading, lineHeight: 19, flexShrink: 1, paddingVertical: 0 },
        disabledStyle: { backgroundColor: palette.muted, borderColor: palette.muted },
        disabledTitleStyle: { color: palette.secondaryText },
      },
      Input: {
        placeholderTextColor: palette.secondaryText,
        renderErrorMessage: false,
        containerStyle: { paddingHorizontal: 0 },
        inputContainerStyle: {
          backgroundColor: palette.card,
          borderColor: palette.outline,
          borderRadius: radii.dialog,
          borderWidth: 1,
          paddingHorizontal: spacing.md,
        },
        inputStyle: {
          color: palette.text,
          fontFamily: fonts.regular,
          fontSize: 17,
          minHeight: MIN_TOUCH_SIZE,
          minWidth: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        errorStyle: { ...textStyles.caption, color: palette.accents.red.text, marginHorizontal: 0 },
      },
      Switch: {
        thumbColor: lightPalette.card,
        trackColor: { false: palette.outline, true: palette.primary },
      },
    },
  });
}

function createNavigationTheme(baseTheme: Theme, palette: Palette): Theme {
  const { page: background, card, border, text, primary } = palette;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card, border, text, primary } };
}

export const componentThemes = {
  light: createComponentTheme('light', lightPalette),
  dark: createComponentTheme('dark', darkPalette),
};

export const navigationThemes = {
  light: createNavigationTheme(DefaultTheme, lightPalette),
  dark: createNavigationTheme(DarkTheme, darkPalette),
};
