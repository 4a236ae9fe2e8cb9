import { listingCheckContract } from '@shelfgrade/core/checks';
import type { ActionArea, NamedTopic, ReviewedProduct } from '@shelfgrade/core/review-results';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCheckEditorRoute } from '../../hooks/checks/editorRoutes';
import { useCreateJob } from '../../hooks/jobs/useCreateJob';
import { useTopicText } from '../../hooks/reviews/useTopicText';
import { ErrorNotice, Notice, type IconName } from '../common';

const AREA_ICONS: Record<ActionArea, IconName> = {
  listing: 'document-text',
  product: 'construct',
  packaging: 'cube',
};

/** What to change about a complaint, and the promise of the listing that it contradicts. */
export function TopicAdvice({
  topic,
  product,
}: {
  topic: NamedTopic;
  product: ReviewedProduct | undefined;
}): ReactNode {
  const { t } = useTranslation();
  // A new check gives the editor the current listing, which may have changed since the analysis.
  const check = useCreateJob(listingCheckContract, (job) => router.push(getCheckEditorRoute(job)));
  const { area, text } = useTopicText().getAction(topic);
  const { disputedPromise } = topic;
  const editAction = product && {
    label: t('reviews.editListing'),
    isLoading: check.isPending,
    onPress: () =>
      check.mutate({
        source: 'amazon',
        product: { asin: product.asin, marketplace: product.marketplace },
      }),
  };
  return (
    <>
      {disputedPromise && (
        <Notice
          tone="primary"
          icon="bulb"
          message={t(`reviews.promises.${disputedPromise.field}`, { text: disputedPromise.text })}
          action={editAction}
        />
      )}
      <Notice
        icon={AREA_ICONS[area]}
        title={t(`reviews.actionAreas.${area}`)}
        message={text}
        action={area === 'listing' && !disputedPromise ? editAction : undefined}
      />
      <ErrorNotice error={check.error} />
    </>
  );
}
