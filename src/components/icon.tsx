import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

export type IconName = IoniconsIconName;
type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = 22, color = 'accent' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
