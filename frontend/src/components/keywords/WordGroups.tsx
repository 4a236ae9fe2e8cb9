import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { AppText, Column, Row, Tag } from '../common';

const MAX_SHOWN_WORD_COUNT = 30;

interface WordGroupsProps {
  words: { word: string; reasonText: string }[];
  tone: Tone;
}

/** Lists words under the reason that they share. */
export function WordGroups({ words, tone }: WordGroupsProps): ReactNode {
  const { t } = useTranslation();
  return [...new Set(words.map(({ reasonText }) => reasonText))].map((reasonText) => {
    const group = words.filter((entry) => entry.reasonText === reasonText);
    return (
      <Column key={reasonText} gap="xs">
        <AppText color="neutral">{reasonText}</AppText>
        <Row wrap gap="xs">
          {group.slice(0, MAX_SHOWN_WORD_COUNT).map(({ word }, index) => (
            <Tag key={index} label={word} tone={tone} />
          ))}
          {group.length > MAX_SHOWN_WORD_COUNT && (
            <AppText variant="caption" color="neutral">
              {t('tools.keywords.moreWords', { wordCount: group.length - MAX_SHOWN_WORD_COUNT })}
            </AppText>
          )}
        </Row>
      </Column>
    );
  });
}
