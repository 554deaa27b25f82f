import { type JSX, type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { ClickActionProps, WidgetInfo } from 'react-native-android-widget';

import { useAppDispatch } from '../../src/store/hooks';
import { createWidgetTaskCallbacks, syncWidgets } from '../../src/store/widgets/widgetThunks';
import { FONT_FAMILIES, RADII } from '../../src/theme/metrics';
import { createWidgetTaskHandler } from '../../src/widgets/android/widgetTaskHandler';
import type { IosWidgetProps } from '../../src/widgets/ios/iosWidgetProps';
import { AndroidWidgetPreview } from './android-widget-preview';
import { IosWidgetPreview } from './ios-widget-preview';
import type { PreviewWidgets } from './previewWidgets';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const IOS_HOME_FAMILIES = ['systemSmall', 'systemMedium'] as const;

/** Launchers differ in cell size, so these are the bounds in dp of a common and a narrow grid. */
const ANDROID_BOUNDS = {
  small: { width: 158, height: 180 },
  medium: { width: 338, height: 180 },
  narrowSmall: { width: 130, height: 190 },
  narrowMedium: { width: 276, height: 130 },
};

type WidgetPreviewsProps = { widgets: PreviewWidgets; onOpenUrl(url: string): void };

const styles = StyleSheet.create({
  wallpaper: { gap: 20, paddingVertical: 16, borderRadius: RADII.card, backgroundColor: '#2A4368' },
  title: { width: '100%', textAlign: 'center', color: 'white', fontFamily: FONT_FAMILIES.medium },
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 22,
    rowGap: 12,
  },
});

function Section({ title, children }: { title: string; children: ReactNode }): JSX.Element {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

/** Draws every widget from the output of its real layout. */
export function WidgetPreviews({ widgets, onOpenUrl }: WidgetPreviewsProps): JSX.Element {
  const dispatch = useAppDispatch();
  const { iosProps, androidSnapshot } = useSyncExternalStore(widgets.subscribe, widgets.getState);
  const iosPreviewProps = {
    clock: widgets.clock,
    widgetProps: iosProps,
    onPress: handleIosPress,
    onOpenUrl,
  };

  function handleIosPress(changedProps: Partial<IosWidgetProps>): void {
    widgets.mergeIosProps(changedProps);
    // On a phone, this happens when the app returns to the foreground.
    void dispatch(syncWidgets());
  }

  function handleAndroidClick({ clickAction, clickActionData }: ClickActionProps): void {
    if (clickAction === 'OPEN_URI') {
      onOpenUrl(String(clickActionData?.uri));
      return;
    }
    void createWidgetTaskHandler(createWidgetTaskCallbacks(dispatch))({
      widgetAction: 'WIDGET_CLICK',
      widgetInfo: ANDROID_BOUNDS.small as WidgetInfo,
      clickAction,
      clickActionData,
      // The store's listener publishes to every preview.
      renderWidget: () => undefined,
    });
  }

  return (
    <View testID="widget-previews" style={styles.wallpaper}>
      <Section title="iOS Lock Screen">
        <IosWidgetPreview {...iosPreviewProps} family="accessoryInline" colorScheme="dark" />
        <IosWidgetPreview {...iosPreviewProps} family="accessoryCircular" colorScheme="dark" />
      </Section>
      <Section title="iOS Home Screen">
        {IOS_HOME_FAMILIES.flatMap((family) =>
          COLOR_SCHEMES.map((colorScheme) => (
            <IosWidgetPreview
              key={`${family}-${colorScheme}`}
              {...iosPreviewProps}
              family={family}
              colorScheme={colorScheme}
            />
          )),
        )}
      </Section>
      <Section title="Android">
        {Object.entries(ANDROID_BOUNDS).flatMap(([name, bounds]) =>
          COLOR_SCHEMES.map((colorScheme) => (
            <AndroidWidgetPreview
              key={`${name}-${colorScheme}`}
              testID={`android-${name}-${colorScheme}`}
              snapshot={androidSnapshot}
              bounds={bounds}
              colorScheme={colorScheme}
              onClick={handleAndroidClick}
            />
          )),
        )}
      </Section>
    </View>
  );
}
