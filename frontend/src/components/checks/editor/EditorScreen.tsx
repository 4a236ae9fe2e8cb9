import { TEXT_FIELDS } from '@shelfgrade/core/audit';
import { undoLastStep, type ListingDraft } from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDraftAudit } from '../../../hooks/checks/useDraftAudit';
import { IconButton } from '../../common';
import { Screen } from '../../layout';
import { DraftActions } from './DraftActions';
import { DraftAiNote } from './DraftAiNote';
import { DraftScore } from './DraftScore';
import { EditorFooter } from './EditorFooter';
import { FieldEditor } from './FieldEditor';
import { FixAllCard } from './FixAllCard';

export interface DraftProps {
  draft: ListingDraft;
  onChange: (draft: ListingDraft) => void;
}

export function EditorScreen({
  productKey,
  ...draftProps
}: DraftProps & { productKey: string }): ReactNode {
  const { t } = useTranslation();
  const { draft, onChange } = draftProps;
  const audit = useDraftAudit(draft);
  const aiJobId = draft.rewriteJobId ?? draft.generatorJobId;
  // On a small phone, the score and the footer together leave no room for a field above the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Screen
      title={t('checks.editor.title')}
      worksOffline
      headerActions={
        <IconButton
          icon="arrow-undo-outline"
          label={t('checks.editor.undoLast')}
          isDisabled={draft.steps.length === 0}
          onPress={() => onChange(undoLastStep(draft))}
        />
      }
      pinned={<DraftScore audit={audit} />}
      footer={!isKeyboardVisible && <EditorFooter productKey={productKey} {...draftProps} />}
    >
      {aiJobId !== undefined && <DraftAiNote jobId={aiJobId} />}
      <FixAllCard audit={audit} {...draftProps} />
      {TEXT_FIELDS.map((field) => (
        <FieldEditor key={field} field={field} audit={audit} {...draftProps} />
      ))}
      <DraftActions audit={audit} {...draftProps} />
    </Screen>
  );
}
