import type { ProductId } from '@shelfgrade/core/product-id';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../common';

export const IMPORT_METHODS = ['paste', 'file'] as const;
export type ImportMethod = (typeof IMPORT_METHODS)[number];

/** The two ways to bring in full reviews. */
export function ImportOptions({ asin, marketplace }: Partial<ProductId>): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {IMPORT_METHODS.map((method) => (
        <ListRow
          key={method}
          icon={method === 'paste' ? 'clipboard' : 'document-attach'}
          tone={method === 'paste' ? 'primary' : 'info'}
          title={t(`reviews.import.${method}.title`)}
          description={t(`reviews.import.${method}.description`)}
          onPress={() =>
            router.push({ pathname: '/reviews/import', params: { method, asin, marketplace } })
          }
        />
      ))}
    </RowGroup>
  );
}
