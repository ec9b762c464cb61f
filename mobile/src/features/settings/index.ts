export { AboutScreen } from './AboutScreen';
export { PersonalizationScreen } from './PersonalizationScreen';
export { SettingsScreen } from './SettingsScreen';
