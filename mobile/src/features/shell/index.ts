export { CrashScreen } from './CrashScreen';
export { MainLayout } from './MainLayout';
export { NotFoundScreen } from './NotFoundScreen';
export { RootLayout } from './RootLayout';
export { TabsLayout } from './TabsLayout';
