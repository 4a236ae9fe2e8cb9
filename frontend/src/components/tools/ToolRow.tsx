import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common';
import { TOOLS, type GroupedToolId } from './toolCatalog';

export function ToolRow({
  toolId,
  onOpen,
}: {
  toolId: GroupedToolId;
  onOpen?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { route, ...appearance } = TOOLS[toolId];
  return (
    <ListRow
      title={t(`tools.names.${toolId}`)}
      description={t(`tools.descriptions.${toolId}`)}
      onPress={() => {
        onOpen?.();
        router.navigate(route);
      }}
      {...appearance}
    />
  );
}
