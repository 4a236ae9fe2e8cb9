import type { Quote } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, spacing, type Tone } from '../../theme';
import { AppText, Column, HighlightedText } from '../common';

interface QuoteListProps {
  quotes: (Pick<Quote, 'text'> & Partial<Quote> & { translation?: string })[];
  tone: Tone;
}

/** Buyers' own words, each with its phrase highlighted or its translation below. */
export function QuoteList({ quotes, tone }: QuoteListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return quotes.map(({ text, startIndex = 0, endIndex = 0, translation }) => {
    const quotedText = t('reviews.quote', { text });
    const offset = quotedText.indexOf(text);
    return (
      <Column key={text} gap="xs" style={styles.quote}>
        <HighlightedText
          text={quotedText}
          ranges={[{ startIndex: startIndex + offset, endIndex: endIndex + offset }]}
          tone={tone}
          color="neutral"
        />
        {translation ? <AppText>{translation}</AppText> : null}
      </Column>
    );
  });
}

const useStyles = createStyles((colors) => ({
  quote: { borderLeftWidth: 3, borderLeftColor: colors.divider, paddingLeft: spacing.md },
}));
