import type * as SwiftUi from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { AnsweredState } from '../../models/dayRecord';
import type { WidgetAnswer } from '../../models/widgetInbox';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import type { DateKey } from '../../utils/dateKey';
import type { WidgetSize } from '../widgetBridge';
import type { IosWidgetProps } from './iosWidgetProps';

// The extension's runtime defines the views and modifiers as globals.
declare const { Button, Circle, HStack, Image, Label, ProgressView, Spacer }: typeof SwiftUi;
declare const { Text, VStack, ZStack }: typeof SwiftUi;
declare const { accessibilityElement, accessibilityLabel, background }: typeof Modifiers;
declare const { buttonStyle, containerBackground, font, foregroundStyle, frame }: typeof Modifiers;
declare const { hidden, lineLimit, minimumScaleFactor, offset, padding }: typeof Modifiers;
declare const { rotationEffect, shapes, strokeBorder, tint, widgetURL }: typeof Modifiers;

type FontWeight = 'regular' | 'medium' | 'semibold';
type ShapeStyle = Parameters<typeof Modifiers.foregroundStyle>[0];
type StrokeStyle = NonNullable<Parameters<typeof Modifiers.strokeBorder>[0]['style']>;

/**
 * Renders every iOS family. Babel replaces this function with its source text, which the extension
 * evaluates. It must therefore contain all of its helpers, and no backslash or syntax that compiles
 * to a Babel helper (array destructuring, array spread, object rest).
 */
/* istanbul ignore next */
export function renderIosWidget(
  props: Partial<IosWidgetProps>,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';

  // WidgetKit's placeholder has no props.
  if (!props.constants) {
    return (
      <ZStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text>Unspent</Text>
      </ZStack>
    );
  }

  const constants = props.constants;
  const { text, dial } = constants;
  const pendingAnswers = props.pendingAnswers ?? [];
  const family = environment.widgetFamily;
  const isSmall = family === 'systemSmall';
  const isLockScreen = family === 'accessoryCircular' || family === 'accessoryInline';
  const isMonochrome =
    isLockScreen || (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const colorScheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const colors = constants.palettes[isMonochrome ? 'monochrome' : colorScheme];

  if (!props.snapshot) return renderRoot(constants.todayUrl, renderSetup());

  const storedSnapshot = props.snapshot;
  // WidgetKit renders future entries early, and the stored entry's date is in the past.
  const displayTime = new Date(Math.max(environment.date.getTime(), Date.now()));
  const snapshot = advanceSnapshot(displayTime, pendingAnswers);
  const streakLabel = `${snapshot.run} ${text.streakUnit}`;
  const finish = isMonochrome
    ? { lightColor: colors.text, deepColor: colors.text }
    : constants.finishes[snapshot.dialFinish];

  if (family === 'accessoryInline') return renderRoot(constants.todayUrl, renderInline());
  if (family === 'accessoryCircular') return renderRoot(constants.todayUrl, renderCircular());

  const answeredState = snapshot.recentStates[snapshot.questionDate];
  if (answeredState) {
    return renderRoot(
      constants.dayUrlPrefix + snapshot.questionDate,
      isSmall ? renderSmallAnswer(answeredState) : renderMediumAnswer(answeredState),
      renderExpiredButtons(),
    );
  }
  return renderRoot(
    constants.todayUrl,
    isSmall ? renderSmallQuestion() : renderMediumQuestion(),
    renderExpiredButtons(),
  );

  // Rules. Property tests compare them with their counterparts in src/models.

  function padNumber(value: number): string {
    return String(value).padStart(2, '0');
  }

  function getLocalDate(time: Date, dayOffset: number): DateKey {
    const midnightUtc = Date.UTC(time.getFullYear(), time.getMonth(), time.getDate() + dayOffset);
    return new Date(midnightUtc).toISOString().slice(0, 10);
  }

  /** Recalculates the snapshot for `time`. A record from the app takes precedence over `answers`. */
  function advanceSnapshot(time: Date, answers: WidgetAnswer[]): WidgetSnapshot {
    const { checkpoint, onboardingDate } = storedSnapshot;
    const recentStates = { ...storedSnapshot.recentStates };
    answers.forEach((answer) => {
      recentStates[answer.date] = recentStates[answer.date] ?? answer.state;
    });

    const today = getLocalDate(time, 0);
    const yesterday = getLocalDate(time, -1);
    const latest = Object.keys(recentStates)
      .filter((date) => date > checkpoint.date && date <= today)
      .sort()
      .reduce((previous, date) => {
        const isNextDay = Date.parse(date) - Date.parse(previous.date) === constants.dayMs;
        const currentStreak =
          recentStates[date] === 'spent' ? 0 : (isNextDay ? previous.currentStreak : 0) + 1;
        return { date, currentStreak, bestStreak: Math.max(previous.bestStreak, currentStreak) };
      }, checkpoint);

    const timeOfDay = `${padNumber(time.getHours())}:${padNumber(time.getMinutes())}`;
    const shouldAskAboutYesterday =
      timeOfDay < constants.questionCutoffTime &&
      yesterday >= onboardingDate &&
      !recentStates[yesterday];
    return {
      ...storedSnapshot,
      date: today,
      state: recentStates[today] ?? 'unanswered',
      run: latest.date >= yesterday ? latest.currentStreak : 0,
      best: latest.bestStreak,
      questionDate: shouldAskAboutYesterday ? yesterday : today,
      recentStates,
    };
  }

  /** Returns the props that the intent merges into the timeline entry. */
  function recordAnswer(date: DateKey, state: WidgetAnswer['state']): Partial<IosWidgetProps> {
    const id = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    const answers = pendingAnswers.concat({ id, date, state });
    return {
      snapshot: advanceSnapshot(displayTime, answers),
      pendingAnswers: answers,
      obsoleteNotificationId: constants.reminderIdPrefix + date,
    };
  }

  function calculateDialProgress(): number {
    const { milestones, milestoneInterval } = constants;
    const targetMilestone =
      milestones.find((milestone) => milestone >= snapshot.run) ??
      Math.ceil(snapshot.run / milestoneInterval) * milestoneInterval;
    return snapshot.run / targetMilestone;
  }

  // Families.

  function renderRoot(url: string, content: JSX.Element, hiddenContent?: JSX.Element): JSX.Element {
    const backgroundColor = isLockScreen ? 'clear' : colors.card;
    return (
      <ZStack modifiers={[containerBackground(backgroundColor, 'widget'), widgetURL(url)]}>
        {content}
        {hiddenContent}
      </ZStack>
    );
  }

  function renderSetup(): JSX.Element {
    if (family === 'accessoryInline') return <Text>{`${text.appName} · ${text.setupAction}`}</Text>;
    if (family === 'accessoryCircular') {
      return (
        <ZStack modifiers={createLabelModifiers(text.setupMessage)}>
          {renderArc(26, 5, 1, colors.raised)}
          {renderText('–', 20, 'semibold', colors.text)}
        </ZStack>
      );
    }
    return renderPrompt(text.appName, text.setupMessage, renderButtonFace(text.setupAction, true));
  }

  function renderInline(): JSX.Element {
    const { state } = snapshot;
    const label = state === 'unanswered' ? text.unanswered : constants.stateStyles[state].label;
    return (
      <Label
        title={`${streakLabel} · ${label}`}
        systemImage={constants.stateSymbols[state].circled}
      />
    );
  }

  function renderCircular(): JSX.Element {
    const label = `${streakLabel}, ${constants.stateStyles[snapshot.state].label}`;
    return (
      <ZStack modifiers={createLabelModifiers(label)}>
        {renderArc(26, 5, 1, colors.raised)}
        {snapshot.run > 0 && renderArc(26, 5, calculateDialProgress(), colors.text)}
        {renderText(String(snapshot.run), snapshot.run < 1000 ? 20 : 15, 'semibold', colors.text)}
        <Image
          systemName={constants.stateSymbols[snapshot.state].plain}
          size={12}
          color={colors.text}
          modifiers={[offset({ y: 21 })]}
        />
      </ZStack>
    );
  }

  function renderSmallQuestion(): JSX.Element {
    return renderPrompt(
      streakLabel,
      getQuestion('small'),
      renderAnswerButtons(snapshot.questionDate),
    );
  }

  function renderSmallAnswer(state: AnsweredState): JSX.Element {
    const { summary } = text.answered[state];
    return (
      <VStack
        spacing={8}
        modifiers={createLabelModifiers(`${streakLabel}. ${summary}. ${text.changeAnswer}`)}
      >
        {renderDial(104, false)}
        {renderState(state, summary, 13, colors[constants.stateStyles[state].color])}
      </VStack>
    );
  }

  function renderMediumQuestion(): JSX.Element {
    return renderBesideDial(
      <VStack alignment="leading" spacing={14}>
        {renderText(getQuestion('medium'), 16, 'medium', colors.text, 3)}
        {renderAnswerButtons(snapshot.questionDate)}
      </VStack>,
    );
  }

  function renderMediumAnswer(state: AnsweredState): JSX.Element {
    const bestLabel = `${text.best} ${snapshot.best}`;
    return renderBesideDial(
      <VStack alignment="leading" spacing={12}>
        {renderState(state, text.answered[state].title, 19, colors.text)}
        <VStack alignment="leading" spacing={8} modifiers={createLabelModifiers(bestLabel)}>
          {renderText(bestLabel, 13, 'regular', colors.muted)}
          <ProgressView
            value={snapshot.run / Math.max(snapshot.best, 1)}
            modifiers={[tint(colors.progress)]}
          />
        </VStack>
        {renderText(text.changeAnswer, 14, 'medium', colors.accent)}
      </VStack>,
    );
  }

  // Parts.

  function getQuestion(size: WidgetSize): string {
    const weekdayName = text.weekdayNames[new Date(snapshot.questionDate).getUTCDay()];
    const dayPhrase = snapshot.questionDate === snapshot.date ? 'today' : `on ${weekdayName}`;
    return `${text.questionPrefixes[size]} ${dayPhrase}?`;
  }

  function createLabelModifiers(label: string): Modifiers.ModifierConfig[] {
    return [accessibilityElement('ignore'), accessibilityLabel(label)];
  }

  /** The native Text applies its modifiers twice, so spacing belongs on an enclosing stack. */
  function renderText(
    content: string,
    size: number,
    weight: FontWeight,
    color: string,
    maxLineCount = 1,
  ): JSX.Element {
    const modifiers = [
      font({ size, weight }),
      foregroundStyle(color),
      lineLimit(maxLineCount),
      minimumScaleFactor(0.7),
    ];
    return <Text modifiers={modifiers}>{content}</Text>;
  }

  function renderState(
    state: AnsweredState,
    label: string,
    size: number,
    labelColor: string,
  ): JSX.Element {
    return (
      <HStack spacing={5} modifiers={createLabelModifiers(label)}>
        <Image
          systemName={constants.stateSymbols[state].plain}
          size={size - 2}
          color={colors[constants.stateStyles[state].color]}
        />
        {renderText(label, size, 'medium', labelColor)}
      </HStack>
    );
  }

  function renderPrompt(caption: string, message: string, action: JSX.Element): JSX.Element {
    return (
      <VStack alignment="leading" spacing={3} modifiers={[padding({ all: 13 })]}>
        {renderText(caption, 12, 'medium', colors.accent)}
        {renderText(message, isSmall ? 16 : 21, 'medium', colors.text, 3)}
        <Spacer minLength={0} />
        {action}
      </VStack>
    );
  }

  function renderBesideDial(content: JSX.Element): JSX.Element {
    return (
      <HStack spacing={14} modifiers={[padding({ horizontal: 14 })]}>
        {renderDial(126, true)}
        {content}
      </HStack>
    );
  }

  function renderButtonFace(label: string, isPrimary: boolean): JSX.Element {
    const shape = shapes.roundedRectangle({ cornerRadius: constants.buttonRadius });
    const modifiers = [
      frame({ maxWidth: Infinity, minHeight: 44 }),
      background(isPrimary ? colors.primary : colors.raised, shape),
    ];
    return (
      <ZStack modifiers={modifiers}>
        {renderText(label, 15, 'semibold', isPrimary ? colors.onPrimary : colors.text)}
      </ZStack>
    );
  }

  /** `target` names `date`, so a repeated press cannot answer the question that follows. */
  function renderAnswerButton(date: DateKey, state: WidgetAnswer['state']): JSX.Element {
    const answerText = text.answers[state];
    return (
      <Button
        target={`${state}-${date}`}
        onPress={() => recordAnswer(date, state)}
        modifiers={[buttonStyle('plain'), accessibilityLabel(answerText.accessibilityLabel)]}
      >
        {renderButtonFace(answerText.label, state === 'kept')}
      </Button>
    );
  }

  function renderAnswerButtons(date: DateKey): JSX.Element {
    return (
      <HStack spacing={6}>
        {renderAnswerButton(date, 'kept')}
        {renderAnswerButton(date, 'spent')}
      </HStack>
    );
  }

  /**
   * A press evaluates the layout again to find its target. If the question date has changed since
   * the entry was drawn, the entry's buttons must still exist for the press to save the shown date.
   */
  function renderExpiredButtons(): JSX.Element | undefined {
    const shownDate = advanceSnapshot(environment.date, pendingAnswers).questionDate;
    if (shownDate === snapshot.questionDate || snapshot.recentStates[shownDate]) return undefined;
    return <ZStack modifiers={[hidden()]}>{renderAnswerButtons(shownDate)}</ZStack>;
  }

  // Dial. The runtime has no path view, so arcs and ticks are dash patterns on a circle's stroke.

  function renderDisc(diameter: number, fill: ShapeStyle): JSX.Element {
    return (
      <Circle modifiers={[foregroundStyle(fill), frame({ width: diameter, height: diameter })]} />
    );
  }

  /** A Circle's path starts at three o'clock; the rotation moves that to the start of the dial. */
  function renderRing(diameter: number, content: ShapeStyle, style: StrokeStyle): JSX.Element {
    const modifiers = [
      foregroundStyle('clear'),
      strokeBorder({ shape: 'circle', content, style }),
      frame({ width: diameter, height: diameter }),
      rotationEffect(dial.startDegrees),
    ];
    return <Circle modifiers={modifiers} />;
  }

  function calculateSweepLength(radius: number): number {
    return (2 * Math.PI * radius * dial.sweepDegrees) / 360;
  }

  function renderArc(
    radius: number,
    lineWidth: number,
    fraction: number,
    stroke: ShapeStyle,
  ): JSX.Element {
    const dash = [calculateSweepLength(radius) * fraction, 2 * Math.PI * radius];
    return renderRing(2 * radius + lineWidth, stroke, { lineWidth, lineCap: 'round', dash });
  }

  function renderTicks(scale: number, fraction: number, isMajor: boolean): JSX.Element {
    const { count, majorInterval, outerRadius, majorLength, minorLength } = dial.ticks;
    const tickWidth = isMajor ? 1 : 0.7;
    const tickLength = (isMajor ? majorLength : minorLength) * scale;
    const radius = outerRadius * scale - tickLength / 2;
    const gapCount = (count - 1) / (isMajor ? majorInterval : 1);
    const dash = [tickWidth];
    for (let tickIndex = 1; tickIndex <= fraction * gapCount; tickIndex += 1) {
      dash.push(calculateSweepLength(radius) / gapCount - tickWidth, tickWidth);
    }
    dash.push(2 * Math.PI * radius);
    return renderRing(2 * outerRadius * scale, finish.deepColor, { lineWidth: tickLength, dash });
  }

  function renderProgress(scale: number, hasTicks: boolean): JSX.Element {
    const progress = calculateDialProgress();
    const radius = dial.arcRadius * scale;
    const arcWidth = dial.arcWidth * scale;
    const endRadians = ((dial.startDegrees + progress * dial.sweepDegrees) * Math.PI) / 180;
    const endOffset = { x: radius * Math.cos(endRadians), y: radius * Math.sin(endRadians) };
    // The points precede the ring's rotation: on screen, deepColor is at the bottom left.
    const gradient: ShapeStyle = {
      type: 'linearGradient',
      colors: [finish.deepColor, finish.lightColor],
      startPoint: { x: 0.95, y: 0.7 },
      endPoint: { x: 0.05, y: 0.3 },
    };
    return (
      <ZStack>
        {hasTicks && renderTicks(scale, progress, false)}
        {hasTicks && renderTicks(scale, progress, true)}
        {renderArc(radius, arcWidth, progress, gradient)}
        <ZStack modifiers={[offset(endOffset)]}>
          {renderDisc(arcWidth * 0.6, colors.onPrimary)}
        </ZStack>
      </ZStack>
    );
  }

  function renderDial(diameter: number, hasTicks: boolean): JSX.Element {
    const scale = diameter / dial.viewBoxSize;
    const numeralSize = diameter * (snapshot.run < 1000 ? 0.3 : 0.23);
    const faceGradient: ShapeStyle = {
      type: 'linearGradient',
      colors: [`${finish.deepColor}2E`, `${finish.deepColor}00`],
      startPoint: { x: 0.4, y: 0 },
      endPoint: { x: 0.6, y: 0.85 },
    };
    return (
      <ZStack modifiers={createLabelModifiers(streakLabel)}>
        {renderDisc(diameter, faceGradient)}
        {renderRing(diameter, colors.border, { lineWidth: 0.5 })}
        {renderArc(dial.arcRadius * scale, dial.arcWidth * scale, 1, colors.raised)}
        {snapshot.run > 0 && renderProgress(scale, hasTicks)}
        <VStack spacing={0}>
          {renderText(String(snapshot.run), numeralSize, 'regular', colors.text)}
          {renderText(text.streakUnit, 11, 'regular', colors.muted)}
        </VStack>
      </ZStack>
    );
  }
}
