import AsyncStorage from '@react-native-async-storage/async-storage';

const USER_KEY_PREFIX = 'user/';

export interface UserStorage {
  listNames: () => Promise<string[]>;
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, value: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
}

let ownerUid: string | undefined;

/** Makes `uid` the only user with data on this device, and erases that of every other user. */
export async function setStorageOwner(uid: string | undefined): Promise<void> {
  ownerUid = uid;
  const keys = await AsyncStorage.getAllKeys();
  const foreignKeys = keys.filter(
    (key) => key.startsWith(USER_KEY_PREFIX) && key.split('/')[1] !== ownerUid,
  );
  await Promise.all(foreignKeys.map((key) => AsyncStorage.removeItem(key)));
}

export function createUserStorage(uid: string): UserStorage {
  const keyPrefix = `${USER_KEY_PREFIX}${uid}/`;
  return {
    listNames: async () => {
      const keys = await AsyncStorage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length));
    },
    getItem: (name) => AsyncStorage.getItem(keyPrefix + name),
    setItem: async (name, value) => {
      // A throttled write can arrive after sign-out.
      if (uid === ownerUid) {
        await AsyncStorage.setItem(keyPrefix + name, value);
      }
    },
    removeItem: (name) => AsyncStorage.removeItem(keyPrefix + name),
  };
}
