import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;
