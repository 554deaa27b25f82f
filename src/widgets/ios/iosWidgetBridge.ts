import type { Widget } from 'expo-widgets';

import { type WidgetAnswer, widgetAnswerSchema } from '../../models/widgetInbox';
import type { WidgetBridge } from '../widgetBridge';
import { createIosWidgetProps, type IosWidgetProps } from './iosWidgetProps';

export type IosWidgetTimeline = Pick<
  Widget<Partial<IosWidgetProps>>,
  'getTimeline' | 'updateSnapshot'
>;

/** Exchanges data with the extension through the single entry of `timeline`. */
export function createIosWidgetBridge(timeline: IosWidgetTimeline): WidgetBridge {
  async function readPendingAnswers(): Promise<WidgetAnswer[]> {
    const [entry] = await timeline.getTimeline();
    const storedAnswers = entry?.props.pendingAnswers ?? [];
    return storedAnswers.filter((answer) => widgetAnswerSchema.safeParse(answer).success);
  }

  return {
    readPendingAnswers,
    async publish(snapshot, savedAnswerIds) {
      // The entry is replaced whole, and a press may have followed the caller's own read.
      const pendingAnswers = await readPendingAnswers();
      const unsavedAnswers = pendingAnswers.filter(({ id }) => !savedAnswerIds.includes(id));
      timeline.updateSnapshot(createIosWidgetProps(snapshot, unsavedAnswers));
    },
    async clear() {
      timeline.updateSnapshot(createIosWidgetProps(undefined, []));
    },
  };
}
