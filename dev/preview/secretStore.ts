import type { SecretStore } from '@/services/secretStore';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const previewSecretStore: SecretStore = {
  getSecret: (key) => AsyncStorage.getItem(`dev/secret/${key}`),
  setSecret: (key, value) => AsyncStorage.setItem(`dev/secret/${key}`, value),
  deleteSecret: (key) => AsyncStorage.removeItem(`dev/secret/${key}`),
};
