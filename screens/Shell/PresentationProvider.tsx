import { ThemeProvider } from '@rneui/themed';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { Appearance, Locale } from '../../domain/types/settings';
import { createI18n } from '../../locales/createI18n';
import { componentThemes } from '../../theme';

type Props = { locale: Locale; appearance: Appearance; children: ReactNode };

/** Provides the language and the theme. */
export function PresentationProvider({ locale, appearance, children }: Props): ReactElement {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  const i18n = useMemo(() => createI18n(locale), [locale]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={componentThemes[mode]}>
        <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
