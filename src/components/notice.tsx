import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DAY_STATE_STYLES } from '../theme/dayStateStyles';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  message: string;
  icon?: IconName;
  /** A warning is amber. */
  isWarning?: boolean;
  isAnnounced?: boolean;
  action?: { label: string; onPress(): void };
};

export function Notice({
  message,
  icon,
  isWarning = false,
  isAnnounced = isWarning,
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { color, fill } = DAY_STATE_STYLES[isWarning ? 'spent' : 'kept'];
  const defaultIcon = isWarning ? 'alert-circle-outline' : 'information-circle-outline';
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <View
      className="flex-row items-center gap-2.5 rounded-button px-3"
      style={{ backgroundColor: colors[fill] }}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <Text role={isWarning ? 'alert' : undefined} variant="detail" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <PressableScale
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[35%] items-center justify-center"
        >
          <Text variant="detailStrong" color={color} className="text-center">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}
