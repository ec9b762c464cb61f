import { Linking } from 'react-native';

/** react-native-web has no `Linking.openSettings`, so a button that calls it would throw. */
export function installPreviewSystemSettings(): void {
  Linking.openSettings = async () => window.alert('A phone opens its settings for Manhal here.');
}
