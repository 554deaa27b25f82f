import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors';
import { DIAL_FINISH_STYLES } from '../src/theme/dialFinishes';
import {
  buildArcPath,
  buildTickPath,
  DIAL_ARC_RADIUS,
  DIAL_CENTER,
  getDialPoint,
} from '../src/theme/dialGeometry';

const ARC_FRACTION = 0.8;
// Wider than the arc in the app, so that it is legible in a 29 pt icon.
const ARC_WIDTH = 32;
const CHECK_MARK_PATH = 'M 101 145 L 129 173 L 181 114';
const { lightColor, deepColor } = DIAL_FINISH_STYLES.cobalt;

type DialColors = { track: string; ticks: string; checkMark: string };

function drawTicks(fraction: number, color: string): string {
  return `
    <g stroke="${color}" transform="scale(0.87)" transform-origin="${DIAL_CENTER} ${DIAL_CENTER}">
      <path d="${buildTickPath(fraction, true)}" stroke-width="4.5" />
      <path d="${buildTickPath(fraction, false)}" stroke-width="2.5" opacity="0.55" />
    </g>`;
}

function drawDial(colors: DialColors): string {
  const arcEnd = getDialPoint(ARC_FRACTION, DIAL_ARC_RADIUS);
  return `
    <linearGradient id="finish" x1="0" y1="0.9" x2="0.9" y2="0.2">
      <stop stop-color="${deepColor}" />
      <stop offset="1" stop-color="${lightColor}" />
    </linearGradient>
    ${drawTicks(1, colors.track)}
    ${drawTicks(ARC_FRACTION, colors.ticks)}
    <path d="${buildArcPath(1)}" stroke="${colors.track}" stroke-width="${ARC_WIDTH}" />
    <path d="${buildArcPath(ARC_FRACTION)}" stroke="url(#finish)" stroke-width="${ARC_WIDTH}" />
    <circle cx="${arcEnd.x}" cy="${arcEnd.y}" r="9.5" fill="white" />
    <path d="${CHECK_MARK_PATH}" stroke="${colors.checkMark}" stroke-width="22" />`;
}

// The image is opaque because prebuild's resizing gives transparent edges a dark outline.
function drawSplash(backgroundColor: string, colors: DialColors): string {
  return `<circle r="1000" fill="${backgroundColor}" />${drawDial(colors)}`;
}

/** SVG markup in the dial's view box units. Backgrounds overflow any canvas. */
export const ARTWORK = {
  background: `
    <radialGradient id="face" gradientUnits="userSpaceOnUse" cx="110" cy="-30" r="400">
      <stop stop-color="#23448A" />
      <stop offset="0.55" stop-color="#13234A" />
      <stop offset="1" stop-color="#0A1024" />
    </radialGradient>
    <circle cx="${DIAL_CENTER}" cy="${DIAL_CENTER}" r="1000" fill="url(#face)" />`,
  iconDial: `
    <g filter="drop-shadow(0 5px 6px #040A1C80)">
      ${drawDial({ track: '#22345E', ticks: DARK_COLORS.accent, checkMark: 'white' })}
    </g>`,
  lightSplash: drawSplash(LIGHT_COLORS.background, {
    track: LIGHT_COLORS.border,
    ticks: deepColor,
    checkMark: LIGHT_COLORS.accent,
  }),
  darkSplash: drawSplash(DARK_COLORS.background, {
    track: DARK_COLORS.raised,
    ticks: DARK_COLORS.accent,
    checkMark: DARK_COLORS.text,
  }),
  // Android tints themed and notification icons, and reads only their alpha channel.
  monochromeDial: `
    <g stroke="white" stroke-width="${ARC_WIDTH}">
      <path d="${buildArcPath(1)}" opacity="0.35" />
      <path d="${buildArcPath(ARC_FRACTION)}" />
      <path d="${CHECK_MARK_PATH}" stroke-width="28" />
    </g>`,
};
