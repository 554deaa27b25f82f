import type { WidgetEnvironment, WidgetFamily } from 'expo-widgets';
import type { JSX } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';
import { Pressable } from 'react-native';

import type { ClockService } from '../../src/services/clock/clockService';
import { toLocalDateTime } from '../../src/utils/zonedTime';
import { renderIosWidget } from '../../src/widgets/ios/ios-widget-layout';
import type { IosWidgetProps } from '../../src/widgets/ios/iosWidgetProps';
import { PressResultContext, SWIFT_UI_VIEWS } from './swift-ui-views';
import { mergeModifiers, SWIFT_UI_MODIFIERS } from './swiftUiModifiers';

/** The sizes in points on a 390 × 844 phone. */
const FAMILY_BOUNDS = {
  systemSmall: { width: 158, height: 158 },
  systemMedium: { width: 338, height: 158 },
  accessoryCircular: { width: 72, height: 72 },
  accessoryInline: { width: 234, height: 26 },
} satisfies Partial<Record<WidgetFamily, object>>;

type IosWidgetPreviewProps = {
  clock: ClockService;
  widgetProps: Partial<IosWidgetProps>;
  family: keyof typeof FAMILY_BOUNDS;
  colorScheme: 'light' | 'dark';
  onPress(changedProps: Partial<IosWidgetProps>): void;
  onOpenUrl(url: string): void;
};

const createElement: typeof jsx = (type, props, key) =>
  (Array.isArray((props as { children?: unknown }).children) ? jsxs : jsx)(type, props, key);

/** Evaluates the layout's source text as the extension does, with `Date.now()` fixed at `now`. */
function evaluateLayout(now: Date): typeof renderIosWidget {
  const globals = {
    ...SWIFT_UI_VIEWS,
    ...SWIFT_UI_MODIFIERS,
    _jsx: createElement,
    _jsxs: createElement,
    _jsxDEV: createElement,
    _jsxFileName: 'widget',
    Date: new Proxy(Date, {
      get: (target, key) => (key === 'now' ? () => now.getTime() : Reflect.get(target, key)),
    }),
  };
  return new Function(...Object.keys(globals), `return (${renderIosWidget})`)(
    ...Object.values(globals),
  );
}

export function IosWidgetPreview({
  clock,
  widgetProps,
  family,
  colorScheme,
  onPress,
  onOpenUrl,
}: IosWidgetPreviewProps): JSX.Element {
  // The layout reads the process's zone, so it gets the preview clock's wall time in that zone.
  const { date, time } = toLocalDateTime(clock.getNow(), clock.getTimeZone());
  const environment: WidgetEnvironment = {
    date: new Date(`${date}T${time}`),
    widgetFamily: family,
    colorScheme,
    configuration: undefined,
  };
  const root = evaluateLayout(environment.date)(widgetProps, environment);
  const { widgetURL } = mergeModifiers(root.props.modifiers);

  return (
    <Pressable
      testID={`ios-${family}-${colorScheme}`}
      accessible={false}
      onPress={() => widgetURL && onOpenUrl(widgetURL)}
      style={[FAMILY_BOUNDS[family], { borderRadius: 22, overflow: 'hidden' }]}
    >
      <PressResultContext value={onPress}>{root}</PressResultContext>
    </Pressable>
  );
}
