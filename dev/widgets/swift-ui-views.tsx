import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { Children, createContext, type JSX, type ReactNode, useContext, useId } from 'react';
import { Text as NativeText, Pressable, StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Stop, Svg, Circle as SvgCircle } from 'react-native-svg';

import { FONT_FAMILIES } from '../../src/theme/metrics';
import type { IosWidgetProps } from '../../src/widgets/ios/iosWidgetProps';
import { mergeModifiers, type ModifierValues, toColor, toViewStyle } from './swiftUiModifiers';

type ViewProps = { modifiers?: ModifierValues[]; children?: ReactNode };
type StackProps = ViewProps & { spacing?: number; alignment?: 'leading' };
type ButtonProps = ViewProps & { onPress(): Partial<IosWidgetProps> };
type ImageProps = ViewProps & { systemName: string; size: number; color: string };

export const PressResultContext = createContext<(props: Partial<IosWidgetProps>) => void>(
  () => undefined,
);

const SYMBOL_ICONS: Record<string, IoniconsIconName> = {
  checkmark: 'checkmark',
  'checkmark.circle.fill': 'checkmark-circle',
  house: 'home-outline',
  'house.circle.fill': 'home',
  snowflake: 'snow-outline',
  'snowflake.circle.fill': 'snow',
  bag: 'bag-handle-outline',
  'bag.circle.fill': 'bag-handle',
  questionmark: 'help',
  'questionmark.circle': 'help-circle-outline',
};
const WEIGHT_FONTS = { ...FONT_FAMILIES, semibold: FONT_FAMILIES.medium };

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  flexible: { flex: 1 },
  leading: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: '#78788040' },
});

function VStack({ modifiers, spacing, alignment, children }: StackProps): JSX.Element {
  const values = mergeModifiers(modifiers);
  const isColumn = alignment === 'leading' && !values.accessibilityLabel;
  const style = [toViewStyle(values), !alignment && styles.centered, isColumn && styles.leading];
  return <View style={[style, { gap: spacing }]}>{children}</View>;
}

function HStack({ modifiers, spacing, children }: StackProps): JSX.Element {
  const values = mergeModifiers(modifiers);
  const width = values.padding ? '100%' : undefined;
  return <View style={[toViewStyle(values), styles.row, { width, gap: spacing }]}>{children}</View>;
}

/** The first layer sets the size, and the others are centred over it. */
function ZStack({ modifiers, children }: ViewProps): JSX.Element {
  const values = mergeModifiers(modifiers);
  const [firstLayer, ...upperLayers] = Children.toArray(children);
  const isRoot = values.containerBackground !== undefined;
  return (
    <View style={[toViewStyle(values), styles.centered, isRoot && styles.flexible]}>
      {firstLayer}
      {upperLayers.map((layer, index) => (
        <View key={index} style={[StyleSheet.absoluteFill, styles.centered]}>
          {layer}
        </View>
      ))}
    </View>
  );
}

function Spacer(): JSX.Element {
  return <View style={styles.flexible} />;
}

function Text({ modifiers, children }: ViewProps): JSX.Element {
  const { font, foregroundStyle = 'white', lineLimit } = mergeModifiers(modifiers);
  const style = {
    color: toColor(foregroundStyle),
    fontFamily: WEIGHT_FONTS[font?.weight ?? 'medium'],
    fontSize: font?.size ?? 16,
  };
  return (
    <NativeText allowFontScaling={false} numberOfLines={lineLimit} style={style}>
      {children}
    </NativeText>
  );
}

function Image({ modifiers, systemName, size, color }: ImageProps): JSX.Element {
  return (
    <View style={toViewStyle(mergeModifiers(modifiers))}>
      <Ionicons name={SYMBOL_ICONS[systemName] ?? 'alert'} size={size} color={color} />
    </View>
  );
}

function Label({ title, systemImage }: { title: string; systemImage: string }): JSX.Element {
  return (
    <HStack spacing={6}>
      <Image systemName={systemImage} size={16} color="white" />
      <Text>{title}</Text>
    </HStack>
  );
}

function Button({ modifiers, onPress, children }: ButtonProps): JSX.Element {
  const handleResult = useContext(PressResultContext);
  return (
    <Pressable
      role="button"
      aria-label={mergeModifiers(modifiers).accessibilityLabel}
      onPress={() => handleResult(onPress())}
      style={styles.flexible}
    >
      {children}
    </Pressable>
  );
}

function ProgressView({ modifiers, value }: ViewProps & { value: number }): JSX.Element {
  const backgroundColor = mergeModifiers(modifiers).tint;
  return (
    <View style={styles.track}>
      <View style={[styles.flexible, { width: `${value * 100}%`, backgroundColor }]} />
    </View>
  );
}

function Circle({ modifiers }: ViewProps): JSX.Element {
  const gradientId = useId();
  const values = mergeModifiers(modifiers);
  const diameter = values.frame?.width ?? 0;
  const stroke = values.strokeBorder?.style;
  const paint = values.strokeBorder?.content ?? values.foregroundStyle;
  const svgPaint = typeof paint === 'object' ? `url(#${gradientId})` : toColor(paint);
  return (
    <View style={toViewStyle(values)}>
      <Svg width={diameter} height={diameter}>
        {typeof paint === 'object' && (
          <Defs>
            <LinearGradient
              id={gradientId}
              x1={paint.startPoint.x}
              y1={paint.startPoint.y}
              x2={paint.endPoint.x}
              y2={paint.endPoint.y}
            >
              {paint.colors.map((color, index) => (
                <Stop
                  key={index}
                  offset={index}
                  stopColor={color.slice(0, 7)}
                  stopOpacity={parseInt(color.slice(7) || 'FF', 16) / 255}
                />
              ))}
            </LinearGradient>
          </Defs>
        )}
        <SvgCircle
          cx={diameter / 2}
          cy={diameter / 2}
          r={(diameter - (stroke?.lineWidth ?? 0)) / 2}
          fill={stroke ? 'none' : svgPaint}
          stroke={stroke ? svgPaint : 'none'}
          strokeWidth={stroke?.lineWidth}
          strokeLinecap={stroke?.lineCap}
          strokeDasharray={stroke?.dash}
        />
      </Svg>
    </View>
  );
}

/** React Native approximations of the SwiftUI views that the widget layout uses. */
export const SWIFT_UI_VIEWS = {
  Button,
  Circle,
  HStack,
  Image,
  Label,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
};
