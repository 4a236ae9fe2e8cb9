import type { ReportTarget } from '@shelfgrade/core/reports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconButton, Row, Tag } from '../common';
import { ReportDialog } from './ReportDialog';

interface AiNoteProps extends ReportTarget {
  /** The stored flag of the job or message. */
  isReported: boolean;
}

/** The badge, note and report flag that everything a model generated must carry. */
export function AiNote({ isReported, ...target }: AiNoteProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [reportedId, setReportedId] = useState<string>();
  return (
    <Row>
      <Tag label={t('common.ai.badge')} tone="ai" />
      <AppText variant="caption" color="neutral" fill>
        {t('common.ai.note')}
      </AppText>
      {isReported || reportedId === target.targetId ? (
        <Tag label={t('common.ai.reported')} icon="flag" />
      ) : (
        <IconButton
          icon="flag-outline"
          label={t('common.ai.report')}
          color="neutral"
          size={18}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <ReportDialog
          target={target}
          onClose={() => setIsDialogOpen(false)}
          onReported={() => setReportedId(target.targetId)}
        />
      )}
    </Row>
  );
}
