import AsyncStorage from '@react-native-async-storage/async-storage';

export const nativeKeyValueStorage = {
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  /** One transaction on Android; on iOS each value over 1 KB is a file of its own, written separately. */
  async multiSet(entries) {
    // AsyncStorage.multiSet throws on an empty array.
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
