import type { ClaimGroup } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { SEVERITY_TONES } from '../checks/FindingCard';
import { AppText, Card, CopyButton, HighlightedText, Icon, Notice, Row, Tag } from '../common';

/** The highlighted text shows the others. */
const MAX_LISTED_WORDING_COUNT = 8;

export function ClaimCard({
  group: { ruleId, severity, claims },
}: {
  group: ClaimGroup;
}): ReactNode {
  const { getFindingText, getRuleLabel, getSeverityName } = useFindingText();
  const { reason, fix, basis, source } = getFindingText({ ruleId, parameters: {}, quotes: claims });
  const tone = SEVERITY_TONES[severity];
  return (
    <Card stripeTone={tone}>
      <Row align="flex-start">
        <AppText role="heading" variant="subheading" fill>
          {getRuleLabel(ruleId)}
        </AppText>
        <Tag tone={tone} label={getSeverityName(severity)} />
      </Row>
      {claims.slice(0, MAX_LISTED_WORDING_COUNT).map(({ text, replacement }) => (
        <Row key={text} wrap>
          <HighlightedText
            text={text}
            ranges={[{ startIndex: 0, endIndex: text.length }]}
            tone={tone}
          />
          {replacement !== undefined && (
            <>
              <Icon name="arrow-forward" size={16} />
              <AppText variant="label" color="primary">
                {replacement}
              </AppText>
              <CopyButton text={replacement} subject={replacement} />
            </>
          )}
        </Row>
      ))}
      <AppText color="neutral">{reason}</AppText>
      <Notice tone="primary" icon="bulb-outline" message={fix} />
      <AppText variant="caption" color="neutral">
        {basis} · {source}
      </AppText>
    </Card>
  );
}
