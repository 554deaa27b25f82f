import type { JSX } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { calculateMilestoneProgress } from '../../models/milestone';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import { DIAL_FINISH_STYLES } from '../../theme/dialFinishes';
import {
  buildArcPath,
  buildTickPath,
  DIAL_ARC_RADIUS,
  DIAL_ARC_WIDTH,
  DIAL_CENTER,
  DIAL_VIEW_BOX_SIZE,
  getDialPoint,
} from '../../theme/dialGeometry';
import { WIDGET_TEXT } from '../widgetText';
import { WidgetText } from './widget-parts';
import type { WidgetTheme } from './widgetTheme';

type WidgetDialProps = { theme: WidgetTheme; snapshot: WidgetSnapshot; diameter: number };

function buildStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function buildProgress({ theme, snapshot }: WidgetDialProps): string {
  const { deepColor } = DIAL_FINISH_STYLES[snapshot.dialFinish];
  const progress = calculateMilestoneProgress(snapshot.run);
  const endPoint = getDialPoint(progress, DIAL_ARC_RADIUS);
  const ticks =
    buildStroke(buildTickPath(progress, false), deepColor, 1.5) +
    buildStroke(buildTickPath(progress, true), deepColor, 2);
  return `${theme.size === 'medium' ? ticks : ''}
    ${buildStroke(buildArcPath(progress), `url(#arc-${snapshot.dialFinish})`, DIAL_ARC_WIDTH)}
    <circle cx="${endPoint.x}" cy="${endPoint.y}" r="4" fill="${theme.colors.onPrimary}"/>`;
}

function buildDialSvg(props: WidgetDialProps): string {
  const { colors } = props.theme;
  const { dialFinish, run } = props.snapshot;
  const { lightColor, deepColor } = DIAL_FINISH_STYLES[dialFinish];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${DIAL_VIEW_BOX_SIZE} ${DIAL_VIEW_BOX_SIZE}">
    <defs>
      <linearGradient id="face-${dialFinish}" x1="0.4" y1="0" x2="0.6" y2="0.85">
        <stop offset="0" stop-color="${deepColor}" stop-opacity="0.18"/>
        <stop offset="1" stop-color="${deepColor}" stop-opacity="0"/>
      </linearGradient>
      <linearGradient id="arc-${dialFinish}" gradientUnits="userSpaceOnUse" x1="24" y1="185" x2="256" y2="95">
        <stop offset="0" stop-color="${deepColor}"/>
        <stop offset="1" stop-color="${lightColor}"/>
      </linearGradient>
    </defs>
    <circle cx="${DIAL_CENTER}" cy="${DIAL_CENTER}" r="${DIAL_CENTER - 1}" fill="url(#face-${dialFinish})" stroke="${colors.border}"/>
    ${buildStroke(buildArcPath(1), colors.raised, DIAL_ARC_WIDTH)}
    ${run > 0 ? buildProgress(props) : ''}
  </svg>`;
}

export function WidgetDial(props: WidgetDialProps): JSX.Element {
  const { snapshot, diameter } = props;
  const bounds = { width: diameter, height: diameter };
  // Font sizes inside the dial are in view box units.
  const theme = { ...props.theme, scale: diameter / DIAL_VIEW_BOX_SIZE };
  return (
    <OverlapWidget style={bounds}>
      <SvgWidget svg={buildDialSvg(props)} style={bounds} />
      <FlexWidget style={{ ...bounds, alignItems: 'center', justifyContent: 'center' }}>
        <WidgetText
          theme={theme}
          text={String(snapshot.run)}
          fontSize={snapshot.run < 1000 ? 84 : 64}
          fontWeight="400"
        />
        <WidgetText
          theme={theme}
          text={WIDGET_TEXT.streakUnit}
          fontSize={28}
          fontWeight="400"
          color="muted"
        />
      </FlexWidget>
    </OverlapWidget>
  );
}
