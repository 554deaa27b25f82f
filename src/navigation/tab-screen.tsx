import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '../components/icon-button';
import { Screen, ScreenHeader } from '../components/screen';

export function TabScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        title={title}
        trailing={
          <IconButton
            icon="settings-outline"
            label="Settings"
            color="muted"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      {children}
    </Screen>
  );
}
