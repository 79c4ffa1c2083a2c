import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Background tasks read tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keychain values survive a reinstall and AsyncStorage does not, so a value without its
// marker belongs to an earlier installation.
function getInstallMarkerKey(key) {
  return `installed:${key}`;
}

export function createSecureStorage() {
  return {
    async getItem(key) {
      if (await AsyncStorage.getItem(getInstallMarkerKey(key))) {
        return SecureStore.getItemAsync(key, OPTIONS);
      }
      await SecureStore.deleteItemAsync(key, OPTIONS);
      return null;
    },
    async setItem(key, value) {
      await SecureStore.setItemAsync(key, value, OPTIONS);
      await AsyncStorage.setItem(getInstallMarkerKey(key), 'true');
    },
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
