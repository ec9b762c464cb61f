import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import { PlayerBar } from '@/features/audio';
import { createStyles, playSelectionHaptic, radius, spacing } from '@/theme';

export const TABS = [
  { routeName: 'index', id: 'today', icon: 'sunrise' },
  { routeName: 'quran', id: 'quran', icon: 'book-open' },
  { routeName: 'search', id: 'search', icon: 'search' },
  { routeName: 'chat', id: 'chat', icon: 'message-circle' },
  { routeName: 'library', id: 'library', icon: 'bookmark' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    playSelectionHaptic();
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <PlayerBar />
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ routeName, id, icon }) => {
          const isActive = state.routes[state.index]?.name === routeName;
          const color = isActive ? 'text' : 'secondaryText';
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={isActive}
              onPress={() => selectTab(routeName)}
              style={[styles.tab, isActive && styles.activeTab]}
              testID={`tab-${id}`}
            >
              <Icon name={icon} size={21} color={color} />
              <AppText variant="tab" color={color} align="center" allowFontScaling={false}>
                {t(`tabs.${id}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { backgroundColor: colors.tabBar },
  bar: {
    flexDirection: 'row',
    padding: spacing.sm - 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 54,
    paddingTop: spacing.xs,
    borderRadius: radius.option,
  },
  activeTab: { backgroundColor: colors.tabPill },
}));
