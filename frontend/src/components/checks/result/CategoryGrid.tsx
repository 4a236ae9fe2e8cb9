import {
  AUDIT_CATEGORIES,
  CATEGORY_WEIGHTS,
  type AuditCategory,
  type AuditResult,
} from '@shelfgrade/core/audit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFindingText } from '../../../hooks/audit/useFindingText';
import { spacing, type Tone } from '../../../theme';
import {
  AppText,
  Card,
  getScoreTone,
  Icon,
  ProgressBar,
  Row,
  Touchable,
  type IconName,
} from '../../common';

/** Two cards share a row on any phone, until a large font scale needs the whole width for one. */
const MIN_CARD_WIDTH = 135;

export const CATEGORY_ICONS: Record<AuditCategory, IconName> = {
  title: 'text',
  images: 'images',
  bullets: 'list',
  description: 'document-text',
  searchTerms: 'search',
  reviews: 'star',
};

export function getCategoryTone({ categoryRatios }: AuditResult, category: AuditCategory): Tone {
  const ratio = categoryRatios[category];
  return ratio === undefined ? 'neutral' : getScoreTone(ratio * 100);
}

interface CategoryGridProps {
  result: AuditResult;
  onSelect: (category: AuditCategory) => void;
}

export function CategoryGrid({ result, onSelect }: CategoryGridProps): ReactNode {
  const { t } = useTranslation();
  const { getCategoryName } = useFindingText();
  const { fontScale } = useWindowDimensions();

  function getSummary(category: AuditCategory): string {
    if (result.categoryScores[category] === undefined) {
      return t('checks.category.notAssessed');
    }
    if (category === 'searchTerms' && result.missingTerms.length > 0) {
      return t('checks.category.termCount', { count: result.missingTerms.length });
    }
    const count = result.findings.filter((finding) => finding.category === category).length;
    return count > 0 ? t('checks.category.findingCount', { count }) : t('checks.category.allGood');
  }

  return (
    <Row wrap align="stretch">
      {AUDIT_CATEGORIES.map((category) => {
        const points = result.categoryScores[category];
        const tone = getCategoryTone(result, category);
        return (
          <Touchable
            key={category}
            style={{ flexGrow: 1, flexBasis: MIN_CARD_WIDTH * Math.max(fontScale, 1) }}
            onPress={() => onSelect(category)}
          >
            <Card justify="space-between" style={styles.card}>
              <Row>
                <Icon name={CATEGORY_ICONS[category]} size={18} color={tone} />
                <AppText variant="label" fill>
                  {getCategoryName(category)}
                </AppText>
              </Row>
              <ProgressBar ratio={result.categoryRatios[category] ?? 0} tone={tone} />
              <Row gap="xs">
                <AppText variant="caption" color="neutral" fill>
                  {getSummary(category)}
                </AppText>
                {points === undefined ? (
                  <Icon name="add-circle" size={16} color="primary" />
                ) : (
                  <AppText
                    variant="tag"
                    color={tone}
                  >{`${points}/${CATEGORY_WEIGHTS[category]}`}</AppText>
                )}
              </Row>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: spacing.md } });
