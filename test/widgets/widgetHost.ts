import type { WidgetBridge, WidgetSize, WidgetTaskCallbacks } from '../../src/widgets/widgetBridge';

/** One drawn widget. It stays pressable after the state has changed, as a stale widget does. */
export type WidgetView = {
  texts: string[];
  accessibilityLabels: string[];
  /** The link that a tap outside the buttons opens. */
  url: string | undefined;
  serializedTree: string;
  press(label: 'No' | 'Yes'): Promise<void>;
};

/** Stands in for the native half of a widget library, around the app's real widget code. */
export type WidgetHost = {
  bridge: WidgetBridge;
  registerTask(callbacks: WidgetTaskCallbacks): void;
  /** Draws the widget for the present time, as a scheduled system refresh does. */
  reload(size?: WidgetSize): Promise<WidgetView>;
  /** Returns what the widget shows without a system refresh. */
  getView(size?: WidgetSize): WidgetView;
};
