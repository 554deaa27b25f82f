import type { JSX, ReactNode } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { AnsweredState } from '../../models/dayRecord';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { DAY_STATE_STYLES } from '../../theme/dayStateStyles';
import { getWeekday } from '../../utils/dateKey';
import { RADII } from '../../theme/metrics';
import { DAY_URL_PREFIX, TODAY_URL } from '../widgetLinks';
import { WIDGET_TEXT } from '../widgetText';
import { WidgetDial } from './widget-dial';
import {
  AnswerButtons,
  ButtonRow,
  ProgressBar,
  StateLabel,
  WidgetButton,
  WidgetText,
} from './widget-parts';
import { createWidgetTheme, type WidgetBounds, type WidgetTheme } from './widgetTheme';

const PADDING_DP = 13;
const DIAL_DIAMETERS_DP = { small: 100, medium: 124 };

type LayoutProps = { theme: WidgetTheme; snapshot: WidgetSnapshot };
type AnswerProps = LayoutProps & { state: AnsweredState };
type CardProps = { theme: WidgetTheme; url: string; label: string; children: ReactNode };
type PromptProps = {
  theme: WidgetTheme;
  caption: string;
  dateLabel?: string;
  message: string;
  children: ReactNode;
};

function formatStreak({ run }: WidgetSnapshot): string {
  return `${run} ${WIDGET_TEXT.streakUnit}`;
}

function getColumnWidth({ width, scale }: WidgetTheme): number {
  return width - (DIAL_DIAMETERS_DP.medium + 3 * PADDING_DP) * scale;
}

function Card({ theme, url, label, children }: CardProps): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.card,
        backgroundColor: theme.colors.card,
      }}
    >
      {children}
    </FlexWidget>
  );
}

function Prompt({ theme, caption, dateLabel = '', message, children }: PromptProps): JSX.Element {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: PADDING_DP * theme.scale,
      }}
    >
      <FlexWidget
        style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
      >
        <WidgetText theme={theme} text={caption} fontSize={11.5} color="accent" />
        <WidgetText theme={theme} text={dateLabel} fontSize={11.5} fontWeight="400" color="muted" />
      </FlexWidget>
      <WidgetText
        theme={theme}
        text={message}
        fontSize={theme.size === 'small' ? 15 : 20}
        maxLines={3}
      />
      {children}
    </FlexWidget>
  );
}

function BesideDial({
  theme,
  snapshot,
  children,
}: LayoutProps & { children: ReactNode }): JSX.Element {
  return (
    <FlexWidget
      style={{ flexDirection: 'row', alignItems: 'center', flexGap: PADDING_DP * theme.scale }}
    >
      <WidgetDial
        theme={theme}
        snapshot={snapshot}
        diameter={DIAL_DIAMETERS_DP.medium * theme.scale}
      />
      <FlexWidget style={{ width: getColumnWidth(theme), flexGap: 9 * theme.scale }}>
        {children}
      </FlexWidget>
    </FlexWidget>
  );
}

function SetupWidget({ theme }: { theme: WidgetTheme }): JSX.Element {
  const { appName, setupMessage, setupAction } = WIDGET_TEXT;
  return (
    <Card theme={theme} url={TODAY_URL} label={`${appName}. ${setupMessage}`}>
      <Prompt theme={theme} caption={appName} message={setupMessage}>
        <ButtonRow>
          <WidgetButton theme={theme} label={setupAction} isPrimary />
        </ButtonRow>
      </Prompt>
    </Card>
  );
}

function QuestionWidget({ theme, snapshot }: LayoutProps): JSX.Element {
  const { date, questionDate, questionDateLabel } = snapshot;
  const dayPhrase =
    questionDate === date ? 'today' : `on ${WIDGET_TEXT.weekdayNames[getWeekday(questionDate)]}`;
  const question = `${WIDGET_TEXT.questionPrefixes[theme.size]} ${dayPhrase}?`;
  const label = `${formatStreak(snapshot)}. ${questionDateLabel}. ${question}`;
  const buttons = <AnswerButtons theme={theme} date={questionDate} />;
  return (
    <Card theme={theme} url={TODAY_URL} label={label}>
      {theme.size === 'small' ? (
        <Prompt
          theme={theme}
          caption={formatStreak(snapshot)}
          dateLabel={questionDateLabel}
          message={question}
        >
          {buttons}
        </Prompt>
      ) : (
        <BesideDial theme={theme} snapshot={snapshot}>
          <WidgetText
            theme={theme}
            text={questionDateLabel}
            fontSize={13}
            fontWeight="400"
            color="muted"
          />
          <WidgetText theme={theme} text={question} fontSize={15} maxLines={3} />
          {buttons}
        </BesideDial>
      )}
    </Card>
  );
}

function SmallAnswer({ theme, snapshot, state }: AnswerProps): JSX.Element {
  const { label, color } = DAY_STATE_STYLES[state];
  return (
    <FlexWidget style={{ alignItems: 'center', flexGap: 10 * theme.scale }}>
      <WidgetDial
        theme={theme}
        snapshot={snapshot}
        diameter={DIAL_DIAMETERS_DP.small * theme.scale}
      />
      <StateLabel
        theme={theme}
        state={state}
        text={`${label} · ${snapshot.questionDateLabel}`}
        fontSize={12}
        color={color}
      />
    </FlexWidget>
  );
}

function MediumAnswer({ theme, snapshot, state }: AnswerProps): JSX.Element {
  const { run, best, questionDateLabel } = snapshot;
  const captionProps = { theme, fontSize: 13, fontWeight: '400', color: 'muted' } as const;
  return (
    <BesideDial theme={theme} snapshot={snapshot}>
      <StateLabel
        theme={theme}
        state={state}
        text={WIDGET_TEXT.answered[state].title}
        fontSize={19}
      />
      <FlexWidget
        style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
      >
        <WidgetText {...captionProps} text={`${WIDGET_TEXT.best} ${best}`} />
        <WidgetText {...captionProps} text={questionDateLabel} />
      </FlexWidget>
      <ProgressBar theme={theme} width={getColumnWidth(theme)} fraction={run / Math.max(best, 1)} />
      <WidgetText theme={theme} text={WIDGET_TEXT.changeAnswer} fontSize={14} color="accent" />
    </BesideDial>
  );
}

function AnswerWidget(props: AnswerProps): JSX.Element {
  const { theme, snapshot, state } = props;
  const label = [
    formatStreak(snapshot),
    snapshot.questionDateLabel,
    WIDGET_TEXT.answered[state].summary,
    WIDGET_TEXT.changeAnswer,
  ].join('. ');
  return (
    <Card theme={theme} url={DAY_URL_PREFIX + snapshot.questionDate} label={label}>
      {theme.size === 'small' ? <SmallAnswer {...props} /> : <MediumAnswer {...props} />}
    </Card>
  );
}

function renderVariant(snapshot: WidgetSnapshot | undefined, theme: WidgetTheme): JSX.Element {
  if (!snapshot) return <SetupWidget theme={theme} />;
  const state = snapshot.recentStates[snapshot.questionDate];
  if (!state) return <QuestionWidget theme={theme} snapshot={snapshot} />;
  return <AnswerWidget theme={theme} snapshot={snapshot} state={state} />;
}

/**
 * The library calls these components as plain functions, so they cannot use hooks. It serves the
 * bitmap through an exported provider, so they show no amounts or notes.
 */
export function renderAndroidWidget(
  snapshot: WidgetSnapshot | undefined,
  bounds: WidgetBounds,
): Record<'light' | 'dark', JSX.Element> {
  return {
    light: renderVariant(snapshot, createWidgetTheme(bounds, LIGHT_COLORS)),
    dark: renderVariant(snapshot, createWidgetTheme(bounds, DARK_COLORS)),
  };
}
