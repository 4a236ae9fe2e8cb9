import { hasEdits, openDraft } from '@shelfgrade/core/checks';
import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingDraft } from '../../../hooks/checks/useListingDraft';
import { useOpenListingEditor } from '../../../hooks/checks/useOpenListingEditor';
import { Button } from '../../common';
import type { CheckProps } from './CheckResultScreen';

/** Opens the check in the editor on a tap, or at once for the route parameter `next=editor`. */
export function OpenEditorButton({ jobId, check }: CheckProps): ReactNode {
  const { t } = useTranslation();
  const { productKey, listing, context, asin, sku, result } = check;
  const [storedDraft] = useListingDraft(productKey);
  const openListingEditor = useOpenListingEditor();
  const navigation = useNavigation<{ setParams: (parameters: { next: undefined }) => void }>();
  const isFocused = useIsFocused();
  const shouldOpen = useLocalSearchParams().next === 'editor' && isFocused;

  function openEditor(): void {
    navigation.setParams({ next: undefined });
    openListingEditor(listing, { productKey, context, check: { jobId, asin, sku } });
  }

  const openEditorOnArrival = useEffectEvent(openEditor);
  useEffect(() => {
    if (shouldOpen) {
      openEditorOnArrival();
    }
  }, [shouldOpen]);

  const label = t(result.findings.length > 0 ? 'checks.result.fix' : 'checks.result.edit');
  return (
    <Button
      icon="construct"
      label={
        hasEdits(openDraft({ listing, context }, storedDraft)) ? t('checks.editor.resume') : label
      }
      onPress={openEditor}
    />
  );
}
