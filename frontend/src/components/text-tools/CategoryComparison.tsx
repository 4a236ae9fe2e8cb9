import type { CategoryVerdict } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, radius, spacing } from '../../theme';
import { AppText, Card, Column, CopyButton, Row, Tag } from '../common';
import type { StatusStyle } from './StatusBreakdown';

export const VERDICT_STYLES: Record<CategoryVerdict, StatusStyle> = {
  matches: { tone: 'primary', icon: 'checkmark-circle' },
  differs: { tone: 'warning', icon: 'swap-horizontal' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
};

export interface CategoryValue {
  name: string;
  /** The path above a category, or the code of a product type. */
  detail?: string;
}

interface CategoryComparisonProps {
  title: string;
  explanation: string;
  verdict: CategoryVerdict;
  current: CategoryValue | undefined;
  /** Shown when the verdict is `differs`. */
  suggestion: (CategoryValue & { label: string; copyText: string }) | undefined;
}

function LabelledValue({ label, name, detail }: CategoryValue & { label: string }): ReactNode {
  return (
    <Column gap="none" fill>
      <AppText variant="caption" color="neutral">
        {label}
      </AppText>
      <AppText variant="subheading">{name}</AppText>
      {detail ? (
        <AppText variant="caption" color="neutral">
          {detail}
        </AppText>
      ) : null}
    </Column>
  );
}

export function CategoryComparison({
  title,
  explanation,
  verdict,
  current,
  suggestion,
}: CategoryComparisonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <Row>
        <AppText role="heading" variant="heading" fill>
          {title}
        </AppText>
        <Tag
          {...VERDICT_STYLES[verdict]}
          label={t(`textTools.categoryCheck.verdicts.${verdict}.tag`)}
        />
      </Row>
      <AppText color="neutral">{explanation}</AppText>
      <Row style={styles.value}>
        <LabelledValue
          label={t('textTools.categoryCheck.current')}
          name={t('textTools.categoryCheck.notShown')}
          {...current}
        />
      </Row>
      {verdict === 'differs' && suggestion && (
        <Row style={[styles.value, styles.suggestion]}>
          <LabelledValue {...suggestion} />
          <CopyButton text={suggestion.copyText} subject={title} />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  value: { borderRadius: radius.sm, padding: spacing.md, backgroundColor: colors.neutralTint },
  suggestion: { paddingRight: 0, backgroundColor: colors.primaryTint },
}));
