export { PrivacySection } from './PrivacySection';
export { UsageReporter } from './UsageReporter';
