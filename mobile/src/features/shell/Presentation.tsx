import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ToastProvider } from '@/components';
import { useProfile } from '@/features/profile';
import { LanguageProvider, LANGUAGES } from '@/i18n';
import { useServices } from '@/services';
import { palettes, ThemeProvider } from '@/theme';

/** Applies the profile's language, direction and appearance. A change needs no restart. */
export function Presentation({ children }: { children: ReactNode }): ReactElement {
  const { DirectionRoot } = useServices();
  const { uiLanguage, appearance } = useProfile();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { direction } = LANGUAGES[uiLanguage];

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);

  return (
    <ThemeProvider scheme={scheme}>
      <LanguageProvider language={uiLanguage}>
        <LocaleProvider direction={direction}>
          <DirectionRoot direction={direction}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <ToastProvider>{children}</ToastProvider>
          </DirectionRoot>
        </LocaleProvider>
      </LanguageProvider>
    </ThemeProvider>
  );
}
