import { createStore, type StoreApi } from 'zustand';
import { i18next } from '../i18n';
import { createUserStorage } from '../services/userStorage';
import { showToast } from './toastStore';

const KEY_PREFIX = 'drafts/';

interface DraftState {
  jsonByName: Partial<Record<string, string>>;
  /** Undefined removes the draft. */
  setJson: (name: string, json: string | undefined) => void;
}

export type DraftStore = StoreApi<DraftState>;

/** Reads all of a user's drafts into memory, so that screens get them on their first render. */
export async function loadDraftStore(uid: string): Promise<DraftStore> {
  const storage = createUserStorage(uid);
  const keys = (await storage.listNames()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await Promise.all(
    keys.map(async (key) => {
      // Android cannot read a value over 2 MB. One such draft must not block the others.
      const json = await storage.getItem(key).catch(() => null);
      return [key.slice(KEY_PREFIX.length), json ?? undefined] as const;
    }),
  );

  return createStore<DraftState>((set) => ({
    jsonByName: Object.fromEntries(entries),
    setJson: (name, json) => {
      set(({ jsonByName }) => ({ jsonByName: { ...jsonByName, [name]: json } }));
      const key = KEY_PREFIX + name;
      const write = json === undefined ? storage.removeItem(key) : storage.setItem(key, json);
      write.catch(() => showToast(i18next.t('common.draftNotSaved')));
    },
  }));
}
