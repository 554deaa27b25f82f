import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A row of buttons pinned below a screen's scrolling content. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row gap-2.5 px-4 pb-3 pt-2">{children}</View>;
}
