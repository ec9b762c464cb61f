export { MainLayout as default } from '@/features/shell';

// A deep link opens above the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
