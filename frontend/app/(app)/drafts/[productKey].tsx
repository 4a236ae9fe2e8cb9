import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../src/components/checks/editor/EditorScreen';
import { EmptyState } from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { useListingDraft } from '../../../src/hooks/checks/useListingDraft';

export default function ListingEditorRoute(): ReactNode {
  const { t } = useTranslation();
  const { productKey } = useLocalSearchParams<{ productKey: string }>();
  const [draft, setDraft] = useListingDraft(productKey);
  if (draft) {
    return (
      <EditorScreen key={productKey} productKey={productKey} draft={draft} onChange={setDraft} />
    );
  }
  return (
    <Screen title={t('checks.editor.title')}>
      <EmptyState
        icon="create-outline"
        title={t('checks.editor.noDraftTitle')}
        message={t('checks.editor.noDraftMessage')}
        action={{ label: t('checks.form.submit'), onPress: () => router.dismissTo('/check') }}
      />
    </Screen>
  );
}
