import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_DIAL_SIZE = 132;
const HORIZONTAL_MARGIN = 64;

/**
 * Returns the largest dial, up to `maxSize`, that leaves `reservedHeight` of the safe area free.
 * That height holds text, so it grows with the system font size.
 */
export function useDialSize(maxSize: number, reservedHeight: number): number {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight =
    height - insets.top - insets.bottom - reservedHeight * Math.max(1, fontScale);
  return Math.max(MIN_DIAL_SIZE, Math.min(maxSize, availableHeight, width - HORIZONTAL_MARGIN));
}
