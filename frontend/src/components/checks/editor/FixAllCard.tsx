import { fixListing, type ListingFix } from '@shelfgrade/core/audit';
import { replaceDraftText } from '@shelfgrade/core/checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { DraftAudit } from '../../../hooks/checks/useDraftAudit';
import { Button, Card, Dialog, Notice } from '../../common';
import { ListingChanges } from '../ListingChanges';
import { OmittedPhrases } from '../SuggestedText';
import type { DraftProps } from './EditorScreen';
import { ScoreComparison } from './ScoreComparison';

/** Offers every mechanical fix at once, and applies them after the seller has seen the changes. */
export function FixAllCard({
  audit,
  draft,
  onChange,
}: DraftProps & { audit: DraftAudit }): ReactNode {
  const { t } = useTranslation();
  const [previewedFix, setPreviewedFix] = useState<ListingFix>();
  const count = audit.fixableIds.length;

  function openPreview(): void {
    Keyboard.dismiss();
    setPreviewedFix(fixListing(draft.listing, draft.context));
  }

  function applyFix({ listing }: ListingFix): void {
    setPreviewedFix(undefined);
    onChange(replaceDraftText(draft, listing));
  }

  return (
    <>
      {count > 0 && (
        <Notice
          tone="primary"
          icon="flash"
          message={t('checks.editor.readyFixes', { count })}
          action={{ label: t('checks.editor.fixAll'), onPress: openPreview }}
        />
      )}
      {previewedFix && (
        <Dialog
          isOpen
          title={t('checks.editor.fixAll')}
          onClose={() => setPreviewedFix(undefined)}
          actions={
            <Button label={t('checks.editor.acceptAll')} onPress={() => applyFix(previewedFix)} />
          }
        >
          <ScoreComparison
            before={draft.listing}
            after={previewedFix.listing}
            context={draft.context}
          />
          <ListingChanges before={draft.listing} after={previewedFix.listing} />
          {previewedFix.omittedPhrases.length > 0 && (
            <Card tone="warning">
              <OmittedPhrases phrases={previewedFix.omittedPhrases} />
            </Card>
          )}
        </Dialog>
      )}
    </>
  );
}
