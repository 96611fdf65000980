import AsyncStorage from '@react-native-async-storage/async-storage';
import {t} from 'i18next';
import {create} from 'zustand';
import {
  persist,
  type PersistStorage,
  type StorageValue,
} from 'zustand/middleware';
import {showToast} from '../utils/showToast';

interface PersistedStoreOptions<State> {
  /** Each store has its own storage key, so a corrupt value cannot affect another store. */
  name: string;
  /** Increase it, and supply `migrate`, when the stored shape changes. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => Partial<State>;
  initialState: State;
  /** Selects the fields to store. The default is all of them. */
  partialize?: (state: State) => Partial<State>;
  /** A stored state that fails this check is replaced by `initialState`. */
  isValid?: (state: State) => boolean;
}

function parseStoredValue<State>(json: string): StorageValue<State> | null {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function createStorage<State>(): PersistStorage<State> {
  return {
    async getItem(key) {
      const json = await AsyncStorage.getItem(key);
      return json === null ? null : parseStoredValue(json);
    },
    async setItem(key, value) {
      try {
        await AsyncStorage.setItem(key, JSON.stringify(value));
      } catch {
        showToast({message: t('common.saveFailed')});
      }
    },
    removeItem: key => AsyncStorage.removeItem(key),
  };
}

/** Creates a store that `hydrateStores` loads before the first screen renders. */
export function createPersistedStore<State extends object>({
  name,
  version,
  migrate,
  initialState,
  partialize = state => state,
  isValid = () => true,
}: PersistedStoreOptions<State>) {
  return create<State>()(
    persist(() => initialState, {
      name: `jipkkachi.${name}`,
      version,
      migrate,
      partialize,
      storage: createStorage<Partial<State>>(),
      skipHydration: true,
      merge(storedState) {
        const state = {...initialState, ...(storedState as Partial<State>)};
        return isValid(state) ? state : initialState;
      },
    }),
  );
}
