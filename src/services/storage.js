import AsyncStorage from '@react-native-async-storage/async-storage';

/** String values by key. get resolves to null for an absent key. Every method rejects on failure. */
export const storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
