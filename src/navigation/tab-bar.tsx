import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../components/icon';
import { TAB_ROLE } from '../components/tabRole';
import { COMPACT_FONT_SCALE, Text } from '../components/text';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Today: 'speedometer',
  Calendar: 'calendar-clear',
  Urges: 'hand-left',
  Progress: 'stats-chart',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" className="flex-row bg-card" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParamList];
        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            className="flex-1 items-center gap-1 pb-1.5 pt-2.5 active:opacity-70"
          >
            <View
              className={clsx(
                'h-8 w-[60px] items-center justify-center rounded-button',
                isSelected ? 'bg-primary' : 'bg-card',
              )}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'onPrimary' : 'muted'}
              />
            </View>
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'muted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {route.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
