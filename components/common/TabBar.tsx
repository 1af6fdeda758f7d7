import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const BAR_PADDING = 6;

type TabRoute = BottomTabBarProps['state']['routes'][number];

interface TabBarProps extends BottomTabBarProps {
  /** The icon for each route name; a route without one has no tab. */
  icons: Record<string, LucideIcon>;
}

/** The `tabBar` of expo-router's `Tabs`; each tab's label is its screen's `title` option. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();

  function selectTab(route: TabRoute, isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const icon = icons[route.name];
        if (!icon) return null;
        const label = descriptors[route.key]?.options.title ?? route.name;
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'muted';

        // Five labels cannot grow in one row, so large text uses iOS's long-press viewer.
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(route, isSelected)}
            pressedScale={0.94}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} tone={tone} />
            <View style={styles.label}>
              <AppText
                variant="micro"
                tone={tone}
                weight={isSelected ? 'semibold' : 'regular'}
                align="center"
                allowFontScaling={false}
                numberOfLines={1}
                style={isNarrow && styles.narrowLabel}
              >
                {label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
    flexDirection: 'row',
    paddingHorizontal: BAR_PADDING,
  },
  tab: { alignItems: 'center', flex: 1, gap: 3, minHeight: 49, paddingTop: 10 },
  // The longest label is wider than a fifth of a 320-point screen.
  label: { alignSelf: 'stretch', marginHorizontal: -BAR_PADDING },
  narrowLabel: { fontSize: 10, letterSpacing: -0.3 },
}));
