export {
  useIsProfileLoaded,
  useProfile,
  useUpdateProfile,
  useWorries,
  useSaveWorries,
} from './hooks';
export * from './profile';
export * from './worries';
