import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { textColors } from '@/constants/theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { contentColumn } from './ScreenFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The `options` of a Tabs.Screen. */
export function tabOptions(title: string, icon: IconName, badge = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badge,
    tabBarIcon: ({ focused, size }) => <Icon name={icon} size={size} tone={focused ? 'brand' : 'muted'} />,
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      className="rounded-t-3xl bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 10), boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.07)' }}
    >
      <View role="tablist" className={`flex-row ${contentColumn}`}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const tone = focused ? 'brand' : 'muted';

          function open() {
            const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!focused && !press.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              aria-label={tabBarBadge ? `${title}, ${tabBarBadge} new` : title}
              onPress={open}
              className="flex-1 items-center gap-1 pt-3"
            >
              {tabBarIcon?.({ focused, size: 24, color: textColors[tone] })}
              <Text
                variant="caption"
                tone={tone}
                weight={focused ? 'medium' : 'regular'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
              <View className={`h-0.5 w-10 rounded-full ${focused ? 'bg-brand' : 'bg-transparent'}`} />
              <Badge count={Number(tabBarBadge)} className="absolute left-1/2 top-2 ml-1" />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
