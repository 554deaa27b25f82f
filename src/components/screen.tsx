import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { COMPACT_FONT_SCALE, Text } from './text';

type ScreenHeaderProps = { title?: string; leading?: ReactNode; trailing?: ReactNode };

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center justify-between px-1.5">
      <View className="min-w-11">{leading}</View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink text-center"
        >
          {title}
        </Text>
      )}
      <View className="min-w-11">{trailing}</View>
    </View>
  );
}

/** Without `hasBottomInset`, the tab bar or the scrolling content applies that inset instead. */
type ScreenProps = { hasBottomInset?: boolean; children: ReactNode };

export function Screen({ hasBottomInset = true, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 }}
    >
      {/* Absolute children ignore padding, so they need a parent inside the safe area. */}
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** A pushed screen with a centred title and a back button. */
export function StackScreen({
  hasBottomInset,
  children,
  ...headerProps
}: ScreenHeaderProps & ScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen hasBottomInset={hasBottomInset}>
      <ScreenHeader
        leading={<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
        {...headerProps}
      />
      {children}
    </Screen>
  );
}

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow gap-3 px-4 pb-4">
      {children}
    </ScrollView>
  );
}

/** A pushed screen whose content scrolls under the home indicator. */
export function ScrollScreen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <StackScreen hasBottomInset={false} {...headerProps}>
      <ScrollContent>
        {children}
        <View style={{ height: insets.bottom }} />
      </ScrollContent>
    </StackScreen>
  );
}
