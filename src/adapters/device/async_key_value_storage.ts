import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStorage } from '@/ports/device/key_value_storage'

export const asyncKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async multiRemove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  },
}
