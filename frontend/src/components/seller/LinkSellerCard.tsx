import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartSellerLink } from '../../hooks/seller/useLinkActions';
import { AppText, Button, Card, Column, ErrorNotice, Icon, Row } from '../common';

/** `message` replaces the general benefits with what linking adds to the current screen. */
export function LinkSellerCard({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const startLink = useStartSellerLink();
  return (
    <Card tone="primary" gap="md">
      <Column gap="xs">
        {message === undefined && (
          <AppText role="heading" variant="title">
            {t('seller.link.cardTitle')}
          </AppText>
        )}
        <AppText>{message ?? t('seller.link.cardMessage')}</AppText>
      </Column>
      <ErrorNotice error={startLink.error} />
      <Button
        label={t('seller.link.action')}
        icon="link"
        isLoading={startLink.isPending}
        onPress={() => startLink.mutate({})}
      />
      <Row align="flex-start">
        <Icon name="lock-closed-outline" size={16} />
        <AppText variant="caption" color="neutral" fill>
          {t('seller.link.assurance')}
        </AppText>
      </Row>
    </Card>
  );
}
