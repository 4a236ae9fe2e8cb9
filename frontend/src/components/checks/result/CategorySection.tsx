import { CATEGORY_WEIGHTS, type AuditCategory } from '@shelfgrade/core/audit';
import type { ListingCheck } from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFindingText } from '../../../hooks/audit/useFindingText';
import { spacing } from '../../../theme';
import { AppText, Button, Card, Column, Icon, IconTile, Row, Tag } from '../../common';
import { FindingCard } from '../FindingCard';
import { CATEGORY_FIELDS, getAddableFields } from './AdditionsDialog';
import { CATEGORY_ICONS, getCategoryTone } from './CategoryGrid';
import { ImageFacts } from './ImageFacts';
import { ReviewFacts } from './ReviewFacts';

interface CategorySectionProps {
  check: ListingCheck;
  category: AuditCategory;
  onAdd: () => void;
}

/** One category: what was measured, its findings, and what the seller can type in. */
export function CategorySection({ check, category, onAdd }: CategorySectionProps): ReactNode {
  const { t } = useTranslation();
  const { getCategoryName } = useFindingText();
  const { asin, listing, context, result } = check;
  const points = result.categoryScores[category];
  const tone = getCategoryTone(result, category);
  const findings = result.findings.filter((finding) => finding.category === category);
  const [mainField] = CATEGORY_FIELDS[category];
  const isUnknown = mainField !== undefined && listing[mainField] === undefined;
  const unknownReason = t(
    asin
      ? `checks.additions.withheld.${category === 'searchTerms' || category === 'reviews' ? category : 'other'}`
      : 'checks.additions.notPasted',
  );
  return (
    <Column>
      <Row style={styles.header}>
        <IconTile icon={CATEGORY_ICONS[category]} tone={tone} size={32} />
        <AppText role="heading" variant="heading" fill>
          {getCategoryName(category)}
        </AppText>
        <Tag
          tone={tone}
          label={
            points === undefined
              ? t('checks.category.notAssessed')
              : `${points}/${CATEGORY_WEIGHTS[category]}`
          }
        />
      </Row>
      {category === 'images' && <ImageFacts check={check} />}
      {category === 'reviews' && <ReviewFacts check={check} />}
      {findings.map((finding) => (
        <FindingCard
          key={finding.id}
          finding={finding}
          listing={listing}
          context={context}
          isInitiallyExpanded={false}
        />
      ))}
      {points !== undefined && findings.length === 0 && (
        <Card>
          <Row>
            <Icon name="checkmark-circle" color="primary" />
            <AppText fill>{t('checks.category.noFindings')}</AppText>
          </Row>
        </Card>
      )}
      {category !== 'title' && getAddableFields(check, category).length > 0 && (
        <Card gap="none" align="flex-start" style={styles.additionCard}>
          <AppText color="neutral">
            {isUnknown ? unknownReason : t('checks.additions.typedIn')}
          </AppText>
          <Button
            variant="text"
            icon={isUnknown ? 'add-circle-outline' : 'create-outline'}
            label={t(isUnknown ? `checks.additions.add.${category}` : 'common.edit')}
            onPress={onAdd}
          />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  additionCard: { paddingTop: spacing.md, paddingBottom: 0 },
});
