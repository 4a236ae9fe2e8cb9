import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, RowGroup } from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { RecentResults } from '../../../src/components/tools/RecentResults';
import { TOOL_GROUPS } from '../../../src/components/tools/toolCatalog';
import { ToolRow } from '../../../src/components/tools/ToolRow';
import { ToolShortcuts } from '../../../src/components/tools/ToolShortcuts';

export default function ToolsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      title={t('common.tabs.tools')}
      headerActions={
        <IconButton
          icon="time-outline"
          label={t('tools.results.title')}
          onPress={() => router.navigate('/tool-results')}
        />
      }
    >
      <ToolShortcuts />
      {TOOL_GROUPS.map(({ id, toolIds }) => (
        <RowGroup key={id} title={t(`tools.groups.${id}`)}>
          {toolIds.map((toolId) => (
            <ToolRow key={toolId} toolId={toolId} />
          ))}
        </RowGroup>
      ))}
      <RecentResults />
    </Screen>
  );
}
