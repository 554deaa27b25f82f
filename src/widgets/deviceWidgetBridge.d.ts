// Metro resolves this module to deviceWidgetBridge.ios.ts or deviceWidgetBridge.android.ts.
import type { WidgetBridge, WidgetTaskCallbacks } from './widgetBridge';

export function createDeviceWidgetBridge(): WidgetBridge;
export function registerWidgetTask(callbacks: WidgetTaskCallbacks): void;
