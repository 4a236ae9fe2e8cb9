import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Card, IconTile, Touchable } from '../common';
import { SHORTCUT_TOOL_IDS, TOOLS } from './toolCatalog';

export function ToolShortcuts(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="none" style={styles.card}>
      {SHORTCUT_TOOL_IDS.map((toolId) => (
        <Touchable
          key={toolId}
          onPress={() => router.navigate(TOOLS[toolId].route)}
          style={styles.shortcut}
        >
          <IconTile icon={TOOLS[toolId].icon} size={56} isRound />
          <AppText
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.caption}
          >
            {t(`tools.names.${toolId}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.sm },
  caption: { maxWidth: 76 },
});
