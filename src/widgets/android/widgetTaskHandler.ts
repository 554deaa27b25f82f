import type { WidgetTaskHandler } from 'react-native-android-widget';

import { widgetAnswerSchema } from '../../models/widgetInbox';
import type { WidgetTaskCallbacks } from '../widgetBridge';
import { renderAndroidWidget } from './android-widget-layout';
import { ANSWER_CLICK_ACTION } from './widget-parts';

const clickDataSchema = widgetAnswerSchema.omit({ id: true });

export function createWidgetTaskHandler(callbacks: WidgetTaskCallbacks): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, clickAction, clickActionData, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    if (clickAction === ANSWER_CLICK_ACTION) {
      await callbacks.saveWidgetAnswer(clickDataSchema.parse(clickActionData));
    }
    renderWidget(renderAndroidWidget(await callbacks.loadWidgetSnapshot(), widgetInfo));
  };
}
