import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayState } from '../models/dayRecord';
import { DAY_STATE_STYLES } from '../theme/dayStateStyles';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './icon';

/** `tone` selects a day state's colours. `icon` defaults to that state's icon. */
type IconTileProps = { tone: DayState; icon?: IconName; size?: number };

export function IconTile({ tone, icon, size = 44 }: IconTileProps): ReactElement {
  const colors = useColors();
  const style = DAY_STATE_STYLES[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: colors[style.fill],
      }}
    >
      <Icon name={icon ?? style.icon} size={size / 2} color={style.color} />
    </View>
  );
}
