import { listingCheckContract, type VariationList } from '@shelfgrade/core/checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useCreateJob } from '../../../hooks/jobs/useCreateJob';
import {
  AppText,
  ErrorNotice,
  ListRow,
  Notice,
  ProductThumbnail,
  RowGroup,
  SectionHeader,
} from '../../common';

/** Offers the children of a variation parent, which shoppers never see itself. */
export function VariationPicker({
  parent: { marketplace, title, variations, variationCount },
}: {
  parent: VariationList;
}): ReactNode {
  const { t } = useTranslation();
  const createCheck = useCreateJob(listingCheckContract);
  const [selectedAsin, setSelectedAsin] = useState<string>();

  function checkVariation(asin: string): void {
    if (!createCheck.isPending) {
      setSelectedAsin(asin);
      createCheck.mutate({ source: 'amazon', product: { asin, marketplace } });
    }
  }

  return (
    <>
      <Notice title={t('checks.variations.title')} message={t('checks.variations.message')} />
      <ErrorNotice error={createCheck.error} />
      <SectionHeader title={title} />
      <RowGroup>
        {variations.map(({ asin, color, size, ...variation }) => (
          <ListRow
            key={asin}
            title={variation.title}
            maxTitleLines={3}
            description={[color, size, asin].filter(Boolean).join(' · ')}
            leading={<ProductThumbnail url={variation.thumbnailUrl} size={56} />}
            trailing={
              createCheck.isPending && asin === selectedAsin ? (
                <ActivityIndicator size={20} />
              ) : undefined
            }
            onPress={() => checkVariation(asin)}
          />
        ))}
      </RowGroup>
      {variations.length < variationCount && (
        <AppText variant="caption" color="neutral">
          {t('checks.variations.more', { shownCount: variations.length, variationCount })}
        </AppText>
      )}
    </>
  );
}
