import {
  MIN_RELIABLE_REVIEW_COUNT,
  OTHER_CAUSE_ID,
  type AmazonTopic,
  type AmazonTopics,
  type NamedTopic,
  type RankedTopic,
  type ReturnReport,
  type ReviewAnalysis,
} from '@shelfgrade/core/review-results';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';
import { useTopicText } from './useTopicText';

interface ShareTexts {
  formatAnalysis: (analysis: ReviewAnalysis) => string;
  formatAmazonTopics: (topics: AmazonTopics) => string;
  formatReturnReport: (report: ReturnReport) => string;
}

type OptionalText = string | false | 0 | undefined;

function joinParts(parts: OptionalText[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns the functions that write each kind of result as plain text, for a supplier or colleague. */
export function useShareTexts(): ShareTexts {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { getName, getAction, formatRatingEffect, listEvidence } = useTopicText();

  const formatQuote = (quotes: { text: string }[]): OptionalText =>
    quotes[0] && t('reviews.quote', { text: quotes[0].text });

  const formatEntry = (name: string, figures: OptionalText[], details: OptionalText[]): string =>
    joinParts([joinParts([`• ${name}`, ...figures], ' · '), ...details], '\n  ');

  const listAdvice = (topic: NamedTopic): OptionalText[] => [
    topic.disputedPromise &&
      t(`reviews.promises.${topic.disputedPromise.field}`, { text: topic.disputedPromise.text }),
    topic.id !== OTHER_CAUSE_ID && `→ ${getAction(topic).text}`,
  ];

  const formatSection = (title: string, entries: string[]): OptionalText =>
    entries.length > 0 && [title, ...entries].join('\n');

  const formatResult = (
    { safetyReports, summary, hasAiContent }: ReviewAnalysis | AmazonTopics | ReturnReport,
    sections: OptionalText[],
  ): string => {
    const safetyEntries = safetyReports.map(({ hazard, reportCount, quotes }) =>
      formatEntry(
        t(`reviews.safety.hazards.${hazard}`),
        [t('reviews.safety.reportCount', { count: reportCount })],
        [formatQuote(quotes)],
      ),
    );
    return joinParts(
      [
        formatSection(t('reviews.safety.title'), safetyEntries),
        summary,
        ...sections,
        hasAiContent && t('common.ai.note'),
      ],
      '\n\n',
    );
  };

  const formatRankedTopic = (topic: RankedTopic, advice: OptionalText[]): string =>
    formatEntry(
      getName(topic),
      [
        t('reviews.reviewCount', { count: topic.reviewCount }),
        topic.ratingEffect && formatRatingEffect(topic.ratingEffect),
      ],
      [formatQuote(topic.quotes), ...advice],
    );

  const formatAmazonTopic = (topic: AmazonTopic, advice: OptionalText[]): string =>
    formatEntry(
      topic.name ?? topic.label,
      [
        topic.mentionPercent &&
          t('reviews.amazon.share', { percent: formatPercent(topic.mentionPercent / 100) }),
      ],
      [formatQuote(topic.snippets), ...advice],
    );

  return {
    formatAnalysis: (analysis) =>
      formatResult(analysis, [
        joinParts(
          [
            analysis.averageRating &&
              t('reviews.starsOutOfFive', { rating: formatNumber(analysis.averageRating, 1) }),
            t('reviews.reviewCount', { count: analysis.reviewCount }),
            analysis.reviewCount < MIN_RELIABLE_REVIEW_COUNT &&
              t('reviews.analysis.smallSampleTitle'),
          ],
          ' · ',
        ),
        formatSection(
          t('reviews.sections.complaints'),
          analysis.complaints.map((topic) => formatRankedTopic(topic, listAdvice(topic))),
        ),
        formatSection(
          t('reviews.sections.praise'),
          analysis.praise.map((topic) => formatRankedTopic(topic, [])),
        ),
      ]),
    formatAmazonTopics: (topics) =>
      formatResult(topics, [
        formatSection(
          t('reviews.sections.complaints'),
          topics.complaints.map((topic) => formatAmazonTopic(topic, listAdvice(topic))),
        ),
        formatSection(
          t('reviews.sections.praise'),
          topics.praise.map((topic) => formatAmazonTopic(topic, [])),
        ),
      ]),
    formatReturnReport: (report) =>
      formatResult(report, [
        formatSection(
          t('reviews.returns.causes'),
          report.causes.map((cause) =>
            formatEntry(getName(cause), listEvidence(cause), [
              formatQuote(cause.quotes),
              ...listAdvice(cause),
            ]),
          ),
        ),
      ]),
  };
}
