import { createWidget } from 'expo-widgets';

import { renderIosWidget } from './ios/ios-widget-layout';
import { createIosWidgetBridge } from './ios/iosWidgetBridge';
import type { WidgetBridge } from './widgetBridge';
import WIDGET_NAMES from './widgetNames.json';

export function createDeviceWidgetBridge(): WidgetBridge {
  return createIosWidgetBridge(createWidget(WIDGET_NAMES.ios, renderIosWidget));
}

export function registerWidgetTask(): void {
  // iOS has no headless task: a press runs in the extension and leaves a pending answer.
}
