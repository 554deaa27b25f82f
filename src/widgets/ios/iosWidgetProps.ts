import type { ImageProps } from '@expo/ui/swift-ui';

import type { DayState } from '../../models/dayRecord';
import { MILESTONE_INTERVAL, MILESTONES } from '../../models/milestone';
import { QUESTION_CUTOFF_TIME } from '../../models/questionDate';
import { REMINDER_ID_PREFIX } from '../../models/reminder';
import type { WidgetAnswer } from '../../models/widgetInbox';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { DAY_STATE_STYLES } from '../../theme/dayStateStyles';
import { DIAL_FINISH_STYLES } from '../../theme/dialFinishes';
import {
  DIAL_ARC_RADIUS,
  DIAL_ARC_WIDTH,
  DIAL_START_DEGREES,
  DIAL_SWEEP_DEGREES,
  DIAL_TICKS,
  DIAL_VIEW_BOX_SIZE,
} from '../../theme/dialGeometry';
import { RADII } from '../../theme/metrics';
import { DAY_MS } from '../../utils/duration';
import { DAY_URL_PREFIX, TODAY_URL } from '../widgetLinks';
import { WIDGET_TEXT } from '../widgetText';

type SymbolName = NonNullable<ImageProps['systemName']>;

const STATE_SYMBOLS: Record<DayState, { plain: SymbolName; circled: SymbolName }> = {
  kept: { plain: 'checkmark', circled: 'checkmark.circle.fill' },
  essentials: { plain: 'house', circled: 'house.circle.fill' },
  frozen: { plain: 'snowflake', circled: 'snowflake.circle.fill' },
  spent: { plain: 'bag', circled: 'bag.circle.fill' },
  unanswered: { plain: 'questionmark', circled: 'questionmark.circle' },
};

// The Lock Screen and a tinted Home Screen discard hues, so an opaque fill would hide its label.
const MONOCHROME_COLORS: Colors = {
  ...DARK_COLORS,
  text: '#FFFFFF',
  muted: '#FFFFFFB3',
  primary: '#FFFFFF52',
  raised: '#FFFFFF33',
  border: '#FFFFFF1F',
};

/** The layout runs as source text in the extension and can import none of these. */
const LAYOUT_CONSTANTS = {
  text: WIDGET_TEXT,
  palettes: { light: LIGHT_COLORS, dark: DARK_COLORS, monochrome: MONOCHROME_COLORS },
  finishes: DIAL_FINISH_STYLES,
  stateStyles: DAY_STATE_STYLES,
  stateSymbols: STATE_SYMBOLS,
  buttonRadius: RADII.field,
  dial: {
    viewBoxSize: DIAL_VIEW_BOX_SIZE,
    arcRadius: DIAL_ARC_RADIUS,
    arcWidth: DIAL_ARC_WIDTH,
    startDegrees: DIAL_START_DEGREES,
    sweepDegrees: DIAL_SWEEP_DEGREES,
    ticks: DIAL_TICKS,
  },
  milestones: MILESTONES,
  milestoneInterval: MILESTONE_INTERVAL,
  questionCutoffTime: QUESTION_CUTOFF_TIME,
  dayMs: DAY_MS,
  todayUrl: TODAY_URL,
  dayUrlPrefix: DAY_URL_PREFIX,
  reminderIdPrefix: REMINDER_ID_PREFIX,
};

export type IosWidgetProps = {
  constants: typeof LAYOUT_CONSTANTS;
  pendingAnswers: WidgetAnswer[];
  /** Absent before onboarding. */
  snapshot?: WidgetSnapshot;
  /** Set by a press. The patched intent removes the notification request with this identifier. */
  obsoleteNotificationId?: string;
};

export function createIosWidgetProps(
  snapshot: WidgetSnapshot | undefined,
  pendingAnswers: WidgetAnswer[],
): IosWidgetProps {
  // UserDefaults cannot store a nil value, so an absent snapshot has no key.
  return { constants: LAYOUT_CONSTANTS, pendingAnswers, ...(snapshot && { snapshot }) };
}
