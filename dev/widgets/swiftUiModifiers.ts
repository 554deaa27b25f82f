import type { ViewStyle } from 'react-native';

type Point = { x: number; y: number };
export type Paint = string | { colors: string[]; startPoint: Point; endPoint: Point };

/** A view's modifiers by name. Their order is lost, which the widget layout does not depend on. */
export type ModifierValues = {
  accessibilityLabel?: string;
  background?: { color: string; cornerRadius: number };
  containerBackground?: string;
  font?: { size: number; weight: 'light' | 'regular' | 'medium' | 'semibold' };
  foregroundStyle?: Paint;
  frame?: { width?: number; height?: number; maxWidth?: number; minHeight?: number };
  hidden?: boolean;
  lineLimit?: number;
  offset?: Partial<Point>;
  padding?: { all?: number; horizontal?: number };
  rotationEffect?: number;
  strokeBorder?: {
    content: Paint;
    style: { lineWidth: number; lineCap?: 'round'; dash?: number[] };
  };
  tint?: string;
  widgetURL?: string;
};

const SINGLE_VALUE_MODIFIER_NAMES = [
  'accessibilityElement',
  'accessibilityLabel',
  'buttonStyle',
  'containerBackground',
  'font',
  'foregroundStyle',
  'frame',
  'hidden',
  'lineLimit',
  'minimumScaleFactor',
  'offset',
  'padding',
  'rotationEffect',
  'strokeBorder',
  'tint',
  'widgetURL',
];

export const SWIFT_UI_MODIFIERS = {
  ...Object.fromEntries(
    SINGLE_VALUE_MODIFIER_NAMES.map((name) => [
      name,
      (value: unknown = true) => ({ [name]: value }),
    ]),
  ),
  background: (color: string, shape: object) => ({ background: { color, ...shape } }),
  shapes: { roundedRectangle: (shape: object) => shape },
};

export function mergeModifiers(modifiers: ModifierValues[] = []): ModifierValues {
  return Object.assign({}, ...modifiers);
}

export function toColor(paint: Paint | undefined): string {
  return typeof paint !== 'string' || paint === 'clear' ? 'transparent' : paint;
}

export function toViewStyle(values: ModifierValues): ViewStyle {
  const { background, frame, offset, padding, rotationEffect = 0 } = values;
  return {
    display: values.hidden ? 'none' : 'flex',
    alignSelf: frame?.maxWidth === Infinity ? 'stretch' : 'auto',
    minHeight: frame?.minHeight,
    padding: padding?.all,
    paddingHorizontal: padding?.horizontal,
    backgroundColor: toColor(background?.color ?? values.containerBackground),
    borderRadius: background?.cornerRadius,
    transform: [
      { translateX: offset?.x ?? 0 },
      { translateY: offset?.y ?? 0 },
      { rotate: `${rotationEffect}deg` },
    ],
  };
}
