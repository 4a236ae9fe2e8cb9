import type { Proposal, ProposalStatus } from '@shelfgrade/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Row, Tag, type IconName } from '../common';

const STATUS_APPEARANCES: Record<ProposalStatus, { tone: Tone; icon: IconName }> = {
  proposed: { tone: 'neutral', icon: 'bulb-outline' },
  submitted: { tone: 'info', icon: 'time-outline' },
  live: { tone: 'primary', icon: 'checkmark-circle' },
  revertSubmitted: { tone: 'info', icon: 'time-outline' },
  reverted: { tone: 'neutral', icon: 'arrow-undo' },
};

export function ProposalTags({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const { status, scoreBefore, scoreAfter } = proposal;
  return (
    <Row wrap gap="xs" aria-live="polite">
      <Tag {...STATUS_APPEARANCES[status]} label={t(`assistant.proposal.statuses.${status}`)} />
      <Tag
        tone={scoreAfter < scoreBefore ? 'warning' : 'primary'}
        label={t('assistant.proposal.score', { scoreBefore, scoreAfter })}
      />
    </Row>
  );
}
