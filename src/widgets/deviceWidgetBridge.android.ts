import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '../models/widgetSnapshot';
import { renderAndroidWidget } from './android/android-widget-layout';
import { createWidgetTaskHandler } from './android/widgetTaskHandler';
import type { WidgetBridge, WidgetTaskCallbacks } from './widgetBridge';
import WIDGET_NAMES from './widgetNames.json';

async function drawWidgets(snapshot: WidgetSnapshot | undefined): Promise<void> {
  await Promise.all(
    Object.values(WIDGET_NAMES.android).map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderAndroidWidget(snapshot, widgetInfo),
      }),
    ),
  );
}

export function createDeviceWidgetBridge(): WidgetBridge {
  return {
    // The headless task saves an answer in the app's own store, so none is ever pending.
    readPendingAnswers: async () => [],
    publish: drawWidgets,
    clear: () => drawWidgets(undefined),
    requestPin: (size) => requestPinWidget({ widgetName: WIDGET_NAMES.android[size] }),
  };
}

export function registerWidgetTask(callbacks: WidgetTaskCallbacks): void {
  registerWidgetTaskHandler(createWidgetTaskHandler(callbacks));
}
