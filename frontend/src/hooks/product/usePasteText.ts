import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/toastStore';

/** Returns the function that passes the clipboard's text to `onPaste`, or says that it has none. */
export function usePasteText(onPaste: (text: string) => void): () => void {
  const { t } = useTranslation();
  return () =>
    void getStringAsync().then((text) =>
      text ? onPaste(text) : showToast(t('checks.product.emptyClipboard')),
    );
}
