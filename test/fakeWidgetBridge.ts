import type { WidgetAnswer } from '../src/models/widgetInbox';
import type { WidgetSnapshot } from '../src/models/widgetSnapshot';
import type { WidgetBridge } from '../src/widgets/widgetBridge';

export type FakeWidgetBridge = WidgetBridge & {
  getSnapshot(): WidgetSnapshot | undefined;
  /** Queues an answer as the iOS extension does. The app imports it on its next sync. */
  addPendingAnswer(answer: WidgetAnswer): void;
};

export function createFakeWidgetBridge(): FakeWidgetBridge {
  let publishedSnapshot: WidgetSnapshot | undefined;
  let pendingAnswers: WidgetAnswer[] = [];

  return {
    readPendingAnswers: async () => pendingAnswers,
    async publish(snapshot, savedAnswerIds) {
      publishedSnapshot = snapshot;
      pendingAnswers = pendingAnswers.filter(({ id }) => !savedAnswerIds.includes(id));
    },
    async clear() {
      publishedSnapshot = undefined;
      pendingAnswers = [];
    },
    getSnapshot: () => publishedSnapshot,
    addPendingAnswer(answer) {
      pendingAnswers = [...pendingAnswers, answer];
    },
  };
}
