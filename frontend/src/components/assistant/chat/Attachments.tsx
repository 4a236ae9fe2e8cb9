import type { GoalInput } from '@shelfgrade/core/assistant';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoals, useSaveGoal } from '../../../hooks/assistant/useGoals';
import { useGoalText } from '../../../hooks/assistant/useGoalText';
import { useErrorMessage } from '../../../hooks/common/useErrorMessage';
import { useProposal } from '../../../hooks/proposals/useProposal';
import { createStyles, radius, spacing } from '../../../theme';
import {
  AppText,
  Button,
  Column,
  CopyButton,
  ErrorNotice,
  Notice,
  Row,
  Skeleton,
  Tag,
} from '../../common';
import { ProposalButton } from '../../proposals/ProposalButton';
import { ProposalChanges } from '../../proposals/ProposalChanges';
import { ProposalTags } from '../../proposals/ProposalTags';

function Attachment({ caption, children }: PropsWithChildren<{ caption: string }>): ReactNode {
  return (
    <Column style={useStyles().attachment}>
      <AppText variant="caption" color="neutral">
        {caption}
      </AppText>
      {children}
    </Column>
  );
}

export function ProposalAttachment({ proposalId }: { proposalId: string }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: proposal, error } = useProposal(proposalId);
  if (!proposal) {
    return error ? (
      <Notice tone="neutral" message={getErrorMessage(error)} />
    ) : (
      <Skeleton cardCount={1} />
    );
  }
  return (
    <Attachment caption={`${proposal.sku} · ${t(`common.marketplaces.${proposal.marketplace}`)}`}>
      <ProposalChanges proposal={proposal} />
      <ProposalTags proposal={proposal} />
      {proposal.status === 'proposed' ? (
        <ProposalButton proposal={proposal} size="small" />
      ) : (
        <Button
          variant="outlined"
          size="small"
          label={t('assistant.proposal.open')}
          onPress={() => router.push(`/proposals/${proposalId}`)}
        />
      )}
    </Attachment>
  );
}

/** `goalId` is the ID of the reply, so that saving twice stores one goal. */
export function GoalAttachment({ goalId, goal }: { goalId: string; goal: GoalInput }): ReactNode {
  const { t } = useTranslation();
  const { describeTarget } = useGoalText();
  const isSaved = useGoals().data?.some(({ id }) => id === goalId);
  const saveGoal = useSaveGoal();
  return (
    <Attachment caption={describeTarget(goal)}>
      <AppText variant="subheading">{goal.text}</AppText>
      <ErrorNotice error={saveGoal.error} />
      <Row>
        {isSaved ? (
          <Tag tone="primary" icon="checkmark" label={t('assistant.goals.saved')} />
        ) : (
          <Button
            size="small"
            icon="flag"
            label={t('assistant.goals.save')}
            isLoading={saveGoal.isPending}
            onPress={() => saveGoal.mutate({ goalId, goal })}
          />
        )}
      </Row>
    </Attachment>
  );
}

export function ReplyDraftAttachment({
  text,
  buyerText,
}: {
  text: string;
  buyerText: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Attachment caption={t('assistant.drafts.replyTo', { buyerText })}>
      <AppText selectable>{text}</AppText>
      <Row wrap justify="space-between">
        <Tag
          tone="primary"
          icon="shield-checkmark"
          label={t('assistant.drafts.passedPolicyCheck')}
        />
        <CopyButton text={text} subject={t('assistant.drafts.draft')} hasLabel />
      </Row>
    </Attachment>
  );
}

const useStyles = createStyles((colors) => ({
  attachment: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.md,
    padding: spacing.md,
  },
}));
