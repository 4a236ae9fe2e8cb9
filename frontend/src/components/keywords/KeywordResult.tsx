import { MAX_SEARCH_TERM_BYTES, type SearchTermResult } from '@shelfgrade/core/search-terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, CopyButton, HighlightedText, Notice, SectionHeader } from '../common';
import { WordGroups } from './WordGroups';

export function KeywordResult({ result }: { result: SearchTermResult }): ReactNode {
  const { t } = useTranslation();
  const { searchTerms, removedWords, prohibitedWords } = result;
  const title = t('tools.keywords.resultTitle');
  return (
    <>
      {result.isTrimmed && (
        <Notice
          tone="warning"
          message={t('tools.keywords.trimWarning', {
            count: removedWords.filter(({ reason }) => reason === 'overLimit').length,
            limit: MAX_SEARCH_TERM_BYTES,
          })}
        />
      )}
      <Card>
        <SectionHeader
          title={title}
          action={<CopyButton hasLabel text={searchTerms} subject={title} />}
        />
        {searchTerms ? (
          <HighlightedText
            selectable
            variant="bodyLarge"
            text={searchTerms}
            ranges={prohibitedWords}
          />
        ) : (
          <AppText color="neutral">{t('tools.keywords.nothingLeft')}</AppText>
        )}
      </Card>
      {prohibitedWords.length > 0 && (
        <Card gap="md" stripeTone="error">
          <SectionHeader title={t('tools.keywords.prohibitedTitle')} />
          <WordGroups
            tone="error"
            words={prohibitedWords.map(({ text, reason }) => ({
              word: text,
              reasonText: t(`tools.keywords.prohibitionReasons.${reason}`),
            }))}
          />
        </Card>
      )}
      {removedWords.length > 0 && (
        <Card gap="md">
          <SectionHeader title={t('tools.keywords.removedTitle')} />
          <WordGroups
            tone="neutral"
            words={removedWords.map(({ word, reason }) => ({
              word,
              reasonText: t(`tools.keywords.removalReasons.${reason}`),
            }))}
          />
        </Card>
      )}
    </>
  );
}
