import {
  LISTING_FORM_FIELDS,
  type ListingFormField,
  type ListingText,
} from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { AppText, Button, Card, Column, Icon, Row, SectionHeader } from '../../common';

/** Listed even when absent. */
const MAIN_FIELDS: ListingFormField[] = ['title', 'bullets', 'description'];

/** Shows how the pasted text was split, so that the seller can correct it before the check. */
export function ParsedFields({
  listing,
  onEdit,
}: {
  listing: ListingText;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatValue(name: ListingFormField): string {
    const value = listing[name];
    if (typeof value === 'number') {
      return formatNumber(value, name === 'rating' ? 1 : 0);
    }
    return Array.isArray(value)
      ? t('checks.paste.bulletCount', { count: value.length })
      : value || t('checks.paste.notFound');
  }

  return (
    <>
      <SectionHeader title={t('checks.paste.found')} />
      <Card gap="md">
        {LISTING_FORM_FIELDS.filter((name) => listing[name] || MAIN_FIELDS.includes(name)).map(
          (name) => (
            <Row key={name} gap="md">
              <Icon
                name={listing[name] ? 'checkmark-circle' : 'remove-circle-outline'}
                color={listing[name] ? 'primary' : 'neutral'}
              />
              <Column fill gap="none">
                <AppText variant="caption" color="neutral">
                  {t(`checks.inputs.${name}.label`)}
                </AppText>
                <AppText numberOfLines={2}>{formatValue(name)}</AppText>
              </Column>
            </Row>
          ),
        )}
        <Button
          variant="outlined"
          size="small"
          icon="create-outline"
          label={t('checks.paste.correct')}
          onPress={onEdit}
        />
      </Card>
    </>
  );
}
