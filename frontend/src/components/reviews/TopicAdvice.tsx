import { getProductKey } from '@shelfgrade/core/checks';
import type { ActionArea, NamedTopic, ReviewedProduct } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenListingEditor } from '../../hooks/checks/useOpenListingEditor';
import { useTopicText } from '../../hooks/reviews/useTopicText';
import { Notice, type IconName } from '../common';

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
  const openListingEditor = useOpenListingEditor();
  const { area, text } = useTopicText().getAction(topic);
  const { disputedPromise } = topic;
  const editAction = product && {
    label: t('reviews.editListing'),
    onPress: () =>
      openListingEditor(product.listing, {
        productKey: getProductKey(product.listing, product.asin),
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
    </>
  );
}
