import { languageSchema } from '@shelfgrade/core/marketplaces';
import { usePreferenceStore } from '@shelfgrade/frontend/src/store/preferenceStore';
import { router } from 'expo-router';

/** Calls `listener` with the detail of each `preview:NAME` event. Returns the unsubscribe function. */
export function subscribeToPreviewEvent(
  name: string,
  listener: (detail: string) => void,
): () => void {
  const handleEvent = (event: Event): void => {
    if (event instanceof CustomEvent) {
      listener(String(event.detail));
    }
  };
  window.addEventListener(`preview:${name}`, handleEvent);
  return () => window.removeEventListener(`preview:${name}`, handleEvent);
}

/** Lets tests open a route, and show the open screen in another language, without a reload. */
export function registerPreviewCommands(): void {
  subscribeToPreviewEvent('navigate', (route) => router.navigate(route));
  subscribeToPreviewEvent('replace', (route) => router.dismissTo(route));
  subscribeToPreviewEvent('locale', (locale) =>
    usePreferenceStore.setState({ locale: languageSchema.parse(locale) }),
  );
}
