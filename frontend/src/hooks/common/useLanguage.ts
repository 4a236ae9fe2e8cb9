import type { Language } from '@shelfgrade/core/marketplaces';
import { usePreferenceStore } from '../../store/preferenceStore';

export function useLanguage(): Language {
  return usePreferenceStore((state) => state.locale);
}
