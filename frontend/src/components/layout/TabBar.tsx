import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useOpenAlertCount } from '../../hooks/alerts/useOpenAlertCount';
import { createStyles, shadow, spacing } from '../../theme';
import { AppText, Icon, Touchable } from '../common';

/** Without the bottom inset. */
const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'check', icon: 'checkmark-circle' },
  { name: 'assistant', icon: 'sparkles' },
  { name: 'tools', icon: 'grid' },
  { name: 'academy', icon: 'school' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const alertCount = useOpenAlertCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? 'primary' : 'hint';
        const label = t(`common.tabs.${name}`);
        const hasBadge = name === 'index' && alertCount > 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={hasBadge ? t('common.tabWithAlerts', { label, count: alertCount }) : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {name === 'assistant' ? (
              <View style={styles.raisedButton}>
                <Icon name={icon} size={26} color="onTone" />
              </View>
            ) : (
              <View>
                <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
                {hasBadge && (
                  <Badge size={18} style={styles.badge}>
                    {alertCount > 99 ? '99+' : alertCount}
                  </Badge>
                )}
              </View>
            )}
            <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, boxShadow: shadow.bar },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.md,
  },
  raisedButton: {
    position: 'absolute',
    top: -18,
    width: 50,
    height: 50,
    borderRadius: 25,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadow.primaryAction,
  },
  badge: { position: 'absolute', top: -5, right: -11, fontWeight: '700' },
}));
