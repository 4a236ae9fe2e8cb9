import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBriefingSpoken } from '../../hooks/assistant/useIsBriefingSpoken';
import { useSettings, useUpdateSettings } from '../../hooks/settings/useSettings';
import { RowGroup, SwitchRow } from '../common';

export function AssistantSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isBriefingSpoken, setIsBriefingSpoken] = useIsBriefingSpoken();
  return (
    <RowGroup title={t('common.tabs.assistant')} icon="sparkles-outline">
      <SwitchRow
        icon="create-outline"
        title={t('assistant.settings.allowChanges')}
        description={t('assistant.settings.allowChangesDescription')}
        isOn={settings?.assistantWriteAllowed ?? false}
        isDisabled={!settings}
        onChange={(assistantWriteAllowed) => updateSettings({ assistantWriteAllowed })}
      />
      <SwitchRow
        icon="volume-medium-outline"
        title={t('assistant.settings.speakBriefing')}
        description={t('assistant.settings.speakBriefingDescription')}
        isOn={isBriefingSpoken}
        onChange={setIsBriefingSpoken}
      />
    </RowGroup>
  );
}
