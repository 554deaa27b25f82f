import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { DayState } from '../models/dayRecord';
import type { ColorName } from './colors';

type DayStateStyle = { label: string; icon: IoniconsIconName; color: ColorName; fill: ColorName };

export const DAY_STATE_STYLES: Record<DayState, DayStateStyle> = {
  kept: { label: 'Kept', icon: 'checkmark', color: 'kept', fill: 'keptFill' },
  essentials: {
    label: 'Essentials',
    icon: 'home-outline',
    color: 'essentials',
    fill: 'essentialsFill',
  },
  frozen: { label: 'Frozen', icon: 'snow-outline', color: 'frozen', fill: 'frozenFill' },
  spent: { label: 'Spent', icon: 'bag-handle-outline', color: 'spent', fill: 'spentFill' },
  unanswered: { label: 'Not yet answered', icon: 'help-outline', color: 'muted', fill: 'raised' },
};
