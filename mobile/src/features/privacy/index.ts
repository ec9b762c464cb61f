export { LegalLinks } from './LegalLinks';
export { PrivacyScreen, TermsScreen } from './LegalScreens';
export { PrivacySection } from './PrivacySection';
export { UsageReporter } from './UsageReporter';
