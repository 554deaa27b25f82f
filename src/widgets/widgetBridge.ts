import type { WidgetAnswer } from '../models/widgetInbox';
import type { WidgetSnapshot } from '../models/widgetSnapshot';

export type WidgetSize = 'small' | 'medium';

export interface WidgetBridge {
  /** Lists the answers that the widgets hold for the app, oldest first, without removing them. */
  readPendingAnswers(): Promise<WidgetAnswer[]>;
  /**
   * Shows `snapshot`, which is `undefined` before onboarding, and removes the pending answers in
   * `savedAnswerIds`. Any other pending answer is retained.
   */
  publish(snapshot: WidgetSnapshot | undefined, savedAnswerIds: readonly string[]): Promise<void>;
  /** Drops the snapshot and every pending answer. */
  clear(): Promise<void>;
  /** Android only: opens the launcher's prompt. Resolves false if the launcher has none. */
  requestPin?(size: WidgetSize): Promise<boolean>;
}

/** What the Android headless task needs from the app. */
export type WidgetTaskCallbacks = {
  /** Resolves after the storage write. */
  saveWidgetAnswer(answer: Omit<WidgetAnswer, 'id'>): Promise<void>;
  /** Resolves the snapshot for the current time. */
  loadWidgetSnapshot(): Promise<WidgetSnapshot | undefined>;
};
