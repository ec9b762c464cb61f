export { getDeviceLanguage } from './deviceLanguage';
export type { Formatter } from './formatter';
export { getTranslator } from './instance';
export { LanguageProvider, useFormatter, useLanguage } from './LanguageProvider';
export * from './languages';
export { isolateLeftToRight, localizeDigits } from './numbers';
