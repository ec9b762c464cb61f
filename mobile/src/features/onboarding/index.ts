export { LanguageScreen } from './LanguageScreen';
export { OnboardingScreen } from './OnboardingScreen';
