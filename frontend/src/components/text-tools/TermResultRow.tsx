import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { ProductSummary, TermResult, TermStatus } from '@shelfgrade/core/text-tools';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { radius, spacing, useColors } from '../../theme';
import { TrackTermButton } from '../alerts/TrackTermButton';
import { AppText, Column, IconButton, IconTile, Row } from '../common';
import type { StatusStyle } from './StatusBreakdown';

const TILE_SIZE = 40;

export const TERM_STATUS_STYLES: Record<TermStatus, StatusStyle> = {
  firstPage: { tone: 'primary', icon: 'checkmark-circle' },
  laterPage: { tone: 'warning', icon: 'arrow-down-circle' },
  notFound: { tone: 'error', icon: 'close-circle' },
  unchecked: { tone: 'neutral', icon: 'help-circle' },
};

export function TermResultRow({
  result,
  product,
}: {
  result: TermResult;
  product: ProductSummary;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { getFieldName } = useFindingText();
  const { term, status, position, fields, missingWords } = result;
  const { asin, marketplace } = product;
  const { tone, icon } = TERM_STATUS_STYLES[status];
  const searchUrl = `https://www.${MARKETPLACE_DETAILS[marketplace].domain}/s?k=${encodeURIComponent(`${asin} ${term}`)}`;
  const location =
    missingWords.length > 0
      ? t('textTools.indexCheck.missingWords', { words: missingWords.join(', ') })
      : fields.map(getFieldName).join(' · ') || t('textTools.indexCheck.acrossFields');

  return (
    <Row gap="md" style={styles.row}>
      {position === undefined ? (
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      ) : (
        <View
          accessible
          role="group"
          aria-label={t('alerts.terms.position', { position })}
          style={[styles.position, { backgroundColor: colors[`${tone}Tint`] }]}
        >
          <AppText variant="heading" color={tone}>
            {position}
          </AppText>
        </View>
      )}
      <Column gap="none" fill>
        <AppText variant="subheading">{term}</AppText>
        {product.title !== undefined && (
          <AppText variant="caption" color={missingWords.length > 0 ? 'error' : 'neutral'}>
            {location}
          </AppText>
        )}
      </Column>
      {status === 'unchecked' ? (
        <IconButton
          icon="open-outline"
          color="primary"
          label={t('textTools.indexCheck.searchOnAmazon', { term })}
          onPress={() => void openURL(searchUrl)}
        />
      ) : (
        <TrackTermButton term={term} asin={asin} marketplace={marketplace} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  position: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
