import { Children, isValidElement, type JSX, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

import type { WidgetSnapshot } from '../../src/models/widgetSnapshot';
import { FONT_FAMILIES } from '../../src/theme/metrics';
import { renderAndroidWidget } from '../../src/widgets/android/android-widget-layout';
import type { WidgetBounds } from '../../src/widgets/android/widgetTheme';

type ClickHandler = (props: ClickActionProps) => void;

type AndroidWidgetPreviewProps = {
  testID: string;
  snapshot: WidgetSnapshot | undefined;
  bounds: WidgetBounds;
  colorScheme: 'light' | 'dark';
  onClick: ClickHandler;
};

const WEIGHT_FONTS: Record<string, string> = {
  300: FONT_FAMILIES.light,
  400: FONT_FAMILIES.regular,
  500: FONT_FAMILIES.medium,
};

function toViewStyle({ width, height, flexGap, ...style }: FlexWidgetStyle = {}): ViewStyle {
  return {
    ...style,
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    gap: flexGap,
  } as ViewStyle;
}

function convertText({ text, maxLines, style = {} }: TextWidgetProps): JSX.Element {
  const fontFamily = style.fontFamily ?? WEIGHT_FONTS[style.fontWeight ?? 400];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={maxLines}
      style={{ color: style.color, fontSize: style.fontSize, fontFamily }}
    >
      {text}
    </Text>
  );
}

function convertFlex(props: FlexWidgetProps, onClick: ClickHandler): JSX.Element {
  const children = convertNodes(props.children, onClick);
  if (!props.clickAction) return <View style={toViewStyle(props.style)}>{children}</View>;

  const isButton = props.clickAction !== 'OPEN_URI';
  return (
    <Pressable
      accessible={isButton}
      role={isButton ? 'button' : 'group'}
      aria-label={props.accessibilityLabel}
      onPress={() => onClick(props)}
      style={toViewStyle(props.style)}
    >
      {children}
    </Pressable>
  );
}

function convertElement({ type, props }: JSX.Element, onClick: ClickHandler): ReactNode {
  switch (type) {
    case FlexWidget:
      return convertFlex(props, onClick);
    case TextWidget:
      return convertText(props);
    case SvgWidget:
      return <SvgXml xml={props.svg} {...props.style} />;
    case OverlapWidget:
      return (
        <View style={toViewStyle(props.style)}>
          {Children.map(props.children, (layer) => (
            <View style={StyleSheet.absoluteFill}>{convertNodes(layer, onClick)}</View>
          ))}
        </View>
      );
    default:
      return convertElement(type(props), onClick);
  }
}

/** Converts the library's elements to the React Native views that approximate them. */
function convertNodes(nodes: ReactNode, onClick: ClickHandler): ReactNode {
  return Children.map(nodes, (node) => isValidElement(node) && convertElement(node, onClick));
}

export function AndroidWidgetPreview({
  testID,
  snapshot,
  bounds,
  colorScheme,
  onClick,
}: AndroidWidgetPreviewProps): JSX.Element {
  return (
    <View testID={testID} style={bounds}>
      {convertElement(renderAndroidWidget(snapshot, bounds)[colorScheme], onClick)}
    </View>
  );
}
