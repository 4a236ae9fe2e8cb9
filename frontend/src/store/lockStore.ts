import { create } from 'zustand';

/** `isContentHidden` is true while the lock screen or the app-switcher cover is shown. */
export const useLockStore = create(() => ({ isContentHidden: false }));
