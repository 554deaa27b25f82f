import IONICONS_GLYPHS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { JSX } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { AnsweredState } from '../../models/dayRecord';
import { widgetAnswerSchema } from '../../models/widgetInbox';
import type { ColorName } from '../../theme/colors';
import { DAY_STATE_STYLES } from '../../theme/dayStateStyles';
import { RADII } from '../../theme/metrics';
import type { DateKey } from '../../utils/dateKey';
import { WIDGET_TEXT } from '../widgetText';
import type { WidgetTheme } from './widgetTheme';

export const ANSWER_CLICK_ACTION = 'ANSWER';

const BUTTON_HEIGHT_DP = 44;
const BAR_HEIGHT_DP = 8;

type ThemeProps = { theme: WidgetTheme };

type WidgetTextProps = ThemeProps &
  Pick<TextWidgetStyle, 'fontFamily' | 'fontWeight'> & {
    text: string;
    fontSize: number;
    color?: ColorName;
    maxLines?: number;
  };

/** Text follows the widget's bounds, not the system font scale, because a bitmap cannot scroll. */
export function WidgetText({
  theme,
  text,
  fontSize,
  fontFamily,
  fontWeight = '500',
  color = 'text',
  maxLines = 1,
}: WidgetTextProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: fontSize * theme.scale,
        fontFamily,
        fontWeight,
        color: theme.colors[color],
      }}
    />
  );
}

type StateLabelProps = WidgetTextProps & { state: AnsweredState };

export function StateLabel({ state, ...textProps }: StateLabelProps): JSX.Element {
  const { icon, color } = DAY_STATE_STYLES[state];
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 5 }}>
      <WidgetText
        {...textProps}
        text={String.fromCodePoint(IONICONS_GLYPHS[icon])}
        fontFamily="Ionicons"
        fontWeight="400"
        color={color}
      />
      <WidgetText {...textProps} />
    </FlexWidget>
  );
}

type WidgetButtonProps = ThemeProps & ClickActionProps & { label: string; isPrimary: boolean };

export function WidgetButton({
  theme,
  label,
  isPrimary,
  ...clickProps
}: WidgetButtonProps): JSX.Element {
  return (
    <FlexWidget
      {...clickProps}
      style={{
        flex: 1,
        width: 0,
        height: BUTTON_HEIGHT_DP * Math.max(theme.scale, 1),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.field,
        backgroundColor: isPrimary ? theme.colors.primary : theme.colors.raised,
      }}
    >
      <WidgetText
        theme={theme}
        text={label}
        fontSize={15}
        color={isPrimary ? 'onPrimary' : 'text'}
      />
    </FlexWidget>
  );
}

export function ButtonRow({ children }: { children: JSX.Element | JSX.Element[] }): JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 6 }}>
      {children}
    </FlexWidget>
  );
}

/** The click data names `date`, because a click can come from a bitmap drawn on an earlier day. */
export function AnswerButtons({ theme, date }: ThemeProps & { date: DateKey }): JSX.Element {
  return (
    <ButtonRow>
      {widgetAnswerSchema.shape.state.options.map((state) => (
        <WidgetButton
          key={state}
          {...WIDGET_TEXT.answers[state]}
          theme={theme}
          isPrimary={state === 'kept'}
          clickAction={ANSWER_CLICK_ACTION}
          clickActionData={{ date, state }}
        />
      ))}
    </ButtonRow>
  );
}

type ProgressBarProps = ThemeProps & { width: number; fraction: number };

export function ProgressBar({ theme, width, fraction }: ProgressBarProps): JSX.Element {
  const shape = { height: BAR_HEIGHT_DP, borderRadius: BAR_HEIGHT_DP / 2 };
  return (
    <FlexWidget style={{ ...shape, width, backgroundColor: theme.colors.raised }}>
      <FlexWidget
        style={{ ...shape, width: width * fraction, backgroundColor: theme.colors.progress }}
      />
    </FlexWidget>
  );
}
