import type { DataSource } from '@shelfgrade/core/assistant';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNowMs } from '../../hooks/common/useNowMs';
import { Row, Tag } from '../common';

/** Names the data behind a reply, its age, and the data that was missing. */
export function SourceList({ sources }: { sources: DataSource[] }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  if (sources.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="xs" role="group" aria-label={t('assistant.sources.label')}>
      {sources.map(({ kind, isMissing, updatedAtMs }) => {
        const name = t(`assistant.sources.kinds.${kind}`);
        if (isMissing) {
          return (
            <Tag
              key={kind}
              tone="warning"
              icon="alert-circle-outline"
              label={t('assistant.sources.missing', { name })}
            />
          );
        }
        return (
          <Tag
            key={kind}
            label={updatedAtMs === undefined ? name : `${name} · ${formatAge(updatedAtMs, nowMs)}`}
          />
        );
      })}
    </Row>
  );
}
