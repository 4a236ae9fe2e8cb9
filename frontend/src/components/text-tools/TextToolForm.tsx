import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Column, ErrorNotice, IconTile, Row } from '../common';
import { Screen } from '../layout';
import { RecentResults } from '../tools/RecentResults';
import { TOOLS } from '../tools/toolCatalog';

export type TextToolKind = 'indexCheck' | 'shoppingAiCheck' | 'textCheck' | 'categoryCheck';

interface TextToolFormProps {
  kind: TextToolKind;
  /** The result of `useCreateJob`. */
  creation: { error: unknown; isPending: boolean };
  onSubmit: () => void;
  children: ReactNode;
}

/** The screen around a text tool's fields: its introduction, earlier results and submit button. */
export function TextToolForm({ kind, creation, onSubmit, children }: TextToolFormProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = TOOLS[kind];
  return (
    <Screen
      title={t(`common.jobs.kinds.${kind}`)}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            label={t(`textTools.${kind}.submit`)}
            isLoading={creation.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column gap="xs" fill>
            <AppText variant="subheading">{t(`textTools.${kind}.headline`)}</AppText>
            <AppText color="neutral">{t(`textTools.${kind}.introduction`)}</AppText>
          </Column>
        </Row>
      </Card>
      {children}
      <RecentResults kinds={[kind]} />
    </Screen>
  );
}
