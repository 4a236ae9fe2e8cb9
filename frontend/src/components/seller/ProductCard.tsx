import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { Offer, SellerProduct } from '@shelfgrade/core/seller';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Divider } from 'react-native-paper';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLanguage } from '../../hooks/common/useLanguage';
import type { OfferIdentity } from '../../hooks/seller/useOpenOfferCheck';
import { createStyles, spacing } from '../../theme';
import {
  AppText,
  Card,
  Column,
  Icon,
  ProductThumbnail,
  Row,
  ScoreRing,
  Touchable,
} from '../common';

export function ProvisionalMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column role="img" aria-label={t('seller.offers.provisional')}>
      <Icon name="hourglass-outline" size={16} />
    </Column>
  );
}

function FindingSummary({ offer: { audit, isInCatalog } }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { getRuleLabel } = useFindingText();
  if (!audit || !isInCatalog) {
    return t('seller.offers.notInCatalog');
  }
  const [firstRuleId, ...otherRuleIds] = audit.ruleIds;
  if (!firstRuleId) {
    return t('seller.offers.noFindings');
  }
  const finding = getRuleLabel(firstRuleId);
  return otherRuleIds.length > 0
    ? t('seller.offers.moreFindings', { finding, count: otherRuleIds.length })
    : finding;
}

interface OfferRowProps {
  offer: Offer;
  showsSku: boolean;
  isPending: boolean;
  onPress: () => void;
}

function OfferRow({ offer, showsSku, isPending, onPress }: OfferRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { marketplace, sales, audit } = offer;
  return (
    <Touchable aria-busy={isPending} onPress={onPress}>
      <Row style={useStyles().offer}>
        <Column fill gap="none">
          <AppText variant="label">
            {t(`common.marketplaces.${marketplace}`)}
            {sales && (
              <AppText variant="caption" color="neutral">
                {' · '}
                {sales.unitCount > 0
                  ? t('seller.offers.sales', {
                      amount: formatMoney(
                        sales.revenue,
                        MARKETPLACE_DETAILS[marketplace].currency,
                        0,
                      ),
                    })
                  : t('seller.offers.noSales')}
              </AppText>
            )}
          </AppText>
          {showsSku && (
            <AppText variant="caption" color="neutral">
              {offer.sku}
            </AppText>
          )}
          <AppText variant="caption" color="neutral">
            <FindingSummary offer={offer} />
          </AppText>
        </Column>
        {audit?.isProvisional && <ProvisionalMark />}
        {audit && <ScoreRing score={audit.score} size={40} />}
        {isPending ? <ActivityIndicator size={16} /> : <Icon name="chevron-forward" size={16} />}
      </Row>
    </Touchable>
  );
}

interface ProductCardProps {
  product: SellerProduct;
  /** Draws an outline, for a card on a surface of its own colour. */
  isOutlined?: boolean;
  /** The offer whose check is being opened. */
  pendingOffer?: OfferIdentity;
  onSelectOffer: (offer: Offer) => void;
}

export function ProductCard({
  product: { offers },
  isOutlined,
  pendingOffer,
  onSelectOffer,
}: ProductCardProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const headerOffer =
    offers.find(({ marketplace }) => MARKETPLACE_DETAILS[marketplace].language === language) ??
    offers[0];
  const { title, thumbnailUrl, asin, sku } = headerOffer;
  const hasOneSku = offers.every((offer) => offer.sku === sku);
  return (
    <Card gap="none" style={[styles.card, isOutlined && styles.outline]}>
      <Touchable onPress={() => onSelectOffer(headerOffer)}>
        <Row gap="md" style={styles.header}>
          <ProductThumbnail url={thumbnailUrl} />
          <Column fill gap="none">
            <AppText variant="subheading" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="neutral">
              {[asin, hasOneSku && sku].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      {offers.map((offer) => (
        <Fragment key={`${offer.marketplace} ${offer.sku}`}>
          <Divider />
          <OfferRow
            offer={offer}
            showsSku={!hasOneSku}
            isPending={offer === pendingOffer}
            onPress={() => onSelectOffer(offer)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingBottom: spacing.xs },
  outline: { borderWidth: 1, borderColor: colors.divider, marginBottom: spacing.md },
  header: { paddingBottom: spacing.md },
  offer: { minHeight: 56, paddingVertical: spacing.sm },
}));
