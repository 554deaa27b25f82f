import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient as SvgGradient, Path, Stop } from 'react-native-svg';

import type { DialFinish } from '../models/settings';
import { DIAL_FINISH_STYLES } from '../theme/dialFinishes';
import {
  buildArcPath,
  buildTickPath,
  DIAL_ARC_LENGTH,
  DIAL_ARC_RADIUS,
  DIAL_ARC_WIDTH,
  DIAL_VIEW_BOX_SIZE,
  getDialPoint,
} from '../theme/dialGeometry';
import { useColors } from '../theme/useColors';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FULL_ARC_PATH = buildArcPath(1);
const SWEEP_CONFIG = { duration: 700, easing: Easing.out(Easing.cubic) };
const MIN_SIZE_WITH_TICKS = 110;

function Ticks({ fraction, color }: { fraction: number; color: string }): ReactElement {
  return (
    <>
      <Path
        d={buildTickPath(fraction, true)}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path
        d={buildTickPath(fraction, false)}
        stroke={color}
        strokeWidth={1.3}
        strokeLinecap="round"
      />
    </>
  );
}

type DialProps = { size: number; fraction: number; finish: DialFinish; children?: ReactNode };

export function Dial({ size, fraction, finish, children }: DialProps): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const { lightColor, deepColor } = DIAL_FINISH_STYLES[finish];
  const hasTicks = size >= MIN_SIZE_WITH_TICKS;

  const animatedFraction = useSharedValue(fraction);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, SWEEP_CONFIG));
  }, [animatedFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: DIAL_ARC_LENGTH * (1 - animatedFraction.get()),
  }));
  const knobProps = useAnimatedProps(() => {
    const { x, y } = getDialPoint(animatedFraction.get(), DIAL_ARC_RADIUS);
    return { cx: x, cy: y };
  });

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        aria-hidden
        className="absolute inset-0 overflow-hidden rounded-full border border-border bg-card"
      >
        <LinearGradient
          colors={[`${deepColor}2E`, `${deepColor}00`]}
          start={{ x: 0.3, y: 0 }}
          end={{ x: 0.6, y: 0.85 }}
          style={StyleSheet.absoluteFill}
        >
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${DIAL_VIEW_BOX_SIZE} ${DIAL_VIEW_BOX_SIZE}`}
            fill="none"
          >
            <Defs>
              <SvgGradient id={gradientId} x1="0" y1="0.8" x2="1" y2="0.2">
                <Stop offset="0" stopColor={deepColor} />
                <Stop offset="1" stopColor={lightColor} />
              </SvgGradient>
            </Defs>
            {hasTicks && <Ticks fraction={1} color={`${colors.muted}40`} />}
            {hasTicks && fraction > 0 && <Ticks fraction={fraction} color={deepColor} />}
            <Path
              d={FULL_ARC_PATH}
              stroke={colors.raised}
              strokeWidth={DIAL_ARC_WIDTH}
              strokeLinecap="round"
            />
            <AnimatedPath
              d={FULL_ARC_PATH}
              stroke={`url(#${gradientId})`}
              strokeWidth={DIAL_ARC_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[DIAL_ARC_LENGTH, 2 * DIAL_ARC_LENGTH]}
              animatedProps={arcProps}
            />
            <AnimatedCircle
              r={5.5}
              fill={colors.onPrimary}
              stroke={lightColor}
              strokeWidth={3}
              animatedProps={knobProps}
            />
          </Svg>
        </LinearGradient>
      </View>
      {children}
    </View>
  );
}
