export const LANGUAGE_CODES = ['en', 'ar', 'tr', 'fr', 'ur', 'bn', 'id', 'ms', 'ha'] as const;

export type Language = (typeof LANGUAGE_CODES)[number];
export type Script = 'latin' | 'naskh' | 'nastaliq' | 'bengali';

export interface LanguageInfo {
  code: Language;
  nativeName: string;
  script: Script;
  direction: 'ltr' | 'rtl';
  /** The ten digits, from zero. */
  digits: string;
  groupSeparator: string;
  decimalSeparator: string;
  /** Stands between short phrases on one line. */
  phraseSeparator: string;
  /** 0 is Sunday. */
  weekStartsOn: 0 | 1 | 6;
  uses24HourClock: boolean;
}

const DEFAULTS = {
  script: 'latin',
  direction: 'ltr',
  digits: '0123456789',
  groupSeparator: ',',
  decimalSeparator: '.',
  phraseSeparator: ' · ',
  weekStartsOn: 1,
  uses24HourClock: false,
} as const;

const DECIMAL_COMMA = { groupSeparator: '.', decimalSeparator: ',', uses24HourClock: true };

export const LANGUAGES: Record<Language, LanguageInfo> = {
  en: { ...DEFAULTS, code: 'en', nativeName: 'English' },
  ar: {
    ...DEFAULTS,
    code: 'ar',
    nativeName: 'العربية',
    script: 'naskh',
    direction: 'rtl',
    digits: '٠١٢٣٤٥٦٧٨٩',
    groupSeparator: '٬',
    decimalSeparator: '٫',
    // A middle dot resembles the Arabic digit zero, and a vertical bar the digit one.
    phraseSeparator: '، ',
    weekStartsOn: 6,
  },
  tr: { ...DEFAULTS, ...DECIMAL_COMMA, code: 'tr', nativeName: 'Türkçe' },
  fr: {
    ...DEFAULTS,
    ...DECIMAL_COMMA,
    code: 'fr',
    nativeName: 'Français',
    groupSeparator: '\u202F',
  },
  ur: {
    ...DEFAULTS,
    code: 'ur',
    nativeName: 'اردو',
    script: 'nastaliq',
    phraseSeparator: '، ',
    direction: 'rtl',
    weekStartsOn: 0,
  },
  bn: {
    ...DEFAULTS,
    code: 'bn',
    nativeName: 'বাংলা',
    script: 'bengali',
    digits: '০১২৩৪৫৬৭৮৯',
    weekStartsOn: 0,
  },
  id: {
    ...DEFAULTS,
    ...DECIMAL_COMMA,
    code: 'id',
    nativeName: 'Bahasa Indonesia',
    weekStartsOn: 0,
  },
  ms: { ...DEFAULTS, code: 'ms', nativeName: 'Bahasa Melayu' },
  ha: { ...DEFAULTS, code: 'ha', nativeName: 'Hausa', uses24HourClock: true },
};

/** Returns the first supported language of `languageCodes`, or English. */
export function matchLanguage(languageCodes: (string | null)[]): Language {
  // Android before version 15 reports Indonesian by its former code.
  const codes = languageCodes.map((code) => (code === 'in' ? 'id' : code));
  return codes.find((code): code is Language => code !== null && code in LANGUAGES) ?? 'en';
}
