import type { WidgetInfo } from 'react-native-android-widget';

import type { Colors } from '../../theme/colors';
import type { WidgetSize } from '../widgetBridge';

export type WidgetBounds = Pick<WidgetInfo, 'width' | 'height'>;

export type WidgetTheme = WidgetBounds & {
  size: WidgetSize;
  colors: Colors;
  /** The factor that fits text and spacing to the launcher's cells. */
  scale: number;
};

const MEDIUM_MIN_WIDTH_DP = 250;
const MAX_SCALE = 1.25;

/** The bounds in dp at which `scale` is 1. */
const BASE_BOUNDS: Record<WidgetSize, WidgetBounds> = {
  small: { width: 140, height: 164 },
  medium: { width: 330, height: 150 },
};

/** Both widgets are resizable, so the layout follows the bounds and not the widget's name. */
export function createWidgetTheme({ width, height }: WidgetBounds, colors: Colors): WidgetTheme {
  const size = width < MEDIUM_MIN_WIDTH_DP ? 'small' : 'medium';
  const baseBounds = BASE_BOUNDS[size];
  const scale = Math.min(width / baseBounds.width, height / baseBounds.height, MAX_SCALE);
  return { width, height, size, colors, scale };
}
