import { getLocales } from 'expo-localization';

import { matchLanguage, type Language } from './languages';

export function getDeviceLanguage(): Language {
  return matchLanguage(getLocales().map((locale) => locale.languageCode));
}
