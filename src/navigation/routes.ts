import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AnsweredState } from '../models/dayRecord';
import type { FreeLimit } from '../models/limits';
import type { DateKey } from '../utils/dateKey';

export type UrgeTool = 'timer' | 'checklist' | 'waiting';

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Urges: { tool: UrgeTool } | undefined;
  Progress: undefined;
};

/** A route that a free limit can block. The Paywall opens it after a purchase. */
export type LimitedRoute =
  | { name: 'DayEditor'; params: { date: DateKey } }
  | { name: 'CategoryEditor' | 'WaitItemEditor' | 'ChallengeEditor'; params?: undefined };

/** An editor without an `id` adds a new entry. */
type EditorParams = { id: string } | undefined;

export type RootStackParamList = {
  Recovery: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Settings: undefined;
  Reminder: undefined;
  Categories: undefined;
  Currency: undefined;
  DialFinish: undefined;
  WidgetGuide: undefined;
  Import: { isBackupOnly: boolean };
  ChecklistEditor: undefined;
  WaitHistory: undefined;
  ChallengeDetail: { id: string };

  Paywall: { limit: FreeLimit; nextRoute?: LimitedRoute } | undefined;
  Legal: { documentId: 'terms' | 'privacy' };

  DayEditor: { date: DateKey };
  EssentialsPicker: { date: DateKey };
  ConfirmAnswer: { date: DateKey; proposedState?: AnsweredState; widgetAnswerId?: string };
  Backfill: { startDate: DateKey; canChangeStartDate: boolean };
  CategoryEditor: EditorParams;
  QuestionEditor: EditorParams;
  WaitItemEditor: EditorParams;
  ChallengeEditor: EditorParams;
  UrgeReason: undefined;
  DeleteAllData: undefined;
};

export type RouteProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- types useNavigation for the app.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
