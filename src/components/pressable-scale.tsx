import { cssInterop } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const SPRING_CONFIG = { duration: 200, dampingRatio: 0.7 };

type PressableScaleProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A button that springs to a smaller scale while it is pressed. */
export function PressableScale({ style, ...props }: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      style={[style, animatedStyle]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      {...props}
    />
  );
}

// NativeWind does not style animated components, so `className` is resolved to `style` first.
cssInterop(PressableScale, { className: 'style' });
