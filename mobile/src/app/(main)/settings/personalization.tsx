export { PersonalizationScreen as default } from '@/features/settings';
