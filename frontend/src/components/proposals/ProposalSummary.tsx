import type { Proposal } from '@shelfgrade/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText, Column, ProductThumbnail, Row } from '../common';
import { ProposalTags } from './ProposalTags';

export function ProposalSummary({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const details = [
    proposal.sku,
    t(`common.marketplaces.${proposal.marketplace}`),
    formatDateTime(proposal.submittedAtMs ?? proposal.createdAtMs),
  ];
  return (
    <Row gap="md" align="flex-start">
      <ProductThumbnail url={proposal.thumbnailUrl} />
      <Column fill gap="xs">
        <AppText variant="subheading" numberOfLines={2}>
          {proposal.productTitle}
        </AppText>
        <AppText variant="caption" color="neutral">
          {details.join(' · ')}
        </AppText>
        <ProposalTags proposal={proposal} />
      </Column>
    </Row>
  );
}
