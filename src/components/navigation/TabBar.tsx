import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useSafeBottomInset } from '@/components/layout/bottomInsets';
import { Gradient } from '@/components/layout/Gradient';
import { TABS } from '@/components/navigation/tabs';
import { ChartLabel } from '@/components/ui/ChartLabel';
import { Icon } from '@/components/ui/Icon';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/theme';
import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/theme/tokens';

/** React Native maps the `tab` role to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BAR_MAX_WIDTH = 358;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useSafeBottomInset();
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <Gradient color={colors.background} style={styles.gradient} />
      <View style={styles.backdrop} />
      <View style={styles.bar}>
        <View role="tablist" style={styles.tabs}>
          <SelectionIndicator selectedIndex={state.index} optionCount={TABS.length} />
          {TABS.map((tab, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'muted';
            return (
              <Touchable
                key={tab.routeName}
                role={TAB_ROLE}
                aria-label={tab.label}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(tab.routeName)}
                style={styles.tab}
              >
                <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} size="lg" />
                <ChartLabel variant="micro" color={color} adjustsFontSizeToFit>
                  {tab.label}
                </ChartLabel>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  gradient: { top: -SPACING.lg, bottom: '50%', transform: [{ scaleY: -1 }] },
  backdrop: { position: 'absolute', inset: 0, top: '50%', backgroundColor: colors.background },
  bar: {
    width: '100%',
    maxWidth: BAR_MAX_WIDTH,
    height: SIZE.tabBar,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.floatingShadow}`,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center' },
}));
