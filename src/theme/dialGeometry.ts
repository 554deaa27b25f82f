/** Dial geometry in view box units, shared by the app's dial and the widgets. */
export const DIAL_VIEW_BOX_SIZE = 280;
export const DIAL_CENTER = DIAL_VIEW_BOX_SIZE / 2;
export const DIAL_ARC_RADIUS = 119;
export const DIAL_ARC_WIDTH = 14;
export const DIAL_START_DEGREES = 135;
export const DIAL_SWEEP_DEGREES = 270;
export const DIAL_ARC_LENGTH = (2 * Math.PI * DIAL_ARC_RADIUS * DIAL_SWEEP_DEGREES) / 360;

export const DIAL_TICKS = {
  count: 41,
  majorInterval: 5,
  outerRadius: 104,
  majorLength: 10,
  minorLength: 5,
} as const;

export type Point = { x: number; y: number };
type Tick = { fraction: number; isMajor: boolean; path: string };

/** Returns the point at `fraction` (0 to 1) of the sweep, `radius` units from the centre. */
export function getDialPoint(fraction: number, radius: number): Point {
  'worklet';
  const radians = ((DIAL_START_DEGREES + fraction * DIAL_SWEEP_DEGREES) * Math.PI) / 180;
  return {
    x: DIAL_CENTER + radius * Math.cos(radians),
    y: DIAL_CENTER + radius * Math.sin(radians),
  };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function buildArcPath(fraction: number): string {
  const largeArcFlag = fraction * DIAL_SWEEP_DEGREES > 180 ? 1 : 0;
  const start = formatPoint(getDialPoint(0, DIAL_ARC_RADIUS));
  const end = formatPoint(getDialPoint(fraction, DIAL_ARC_RADIUS));
  return `M ${start} A ${DIAL_ARC_RADIUS} ${DIAL_ARC_RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}

const TICKS: Tick[] = Array.from({ length: DIAL_TICKS.count }, (_, index) => {
  const fraction = index / (DIAL_TICKS.count - 1);
  const isMajor = index % DIAL_TICKS.majorInterval === 0;
  const outer = getDialPoint(fraction, DIAL_TICKS.outerRadius);
  const length = isMajor ? DIAL_TICKS.majorLength : DIAL_TICKS.minorLength;
  const inner = getDialPoint(fraction, DIAL_TICKS.outerRadius - length);
  return { fraction, isMajor, path: `M ${formatPoint(outer)} L ${formatPoint(inner)}` };
});

/** Returns one SVG path for the major or the minor ticks from the start up to `fraction`. */
export function buildTickPath(fraction: number, isMajor: boolean): string {
  return TICKS.filter((tick) => tick.isMajor === isMajor && tick.fraction <= fraction)
    .map((tick) => tick.path)
    .join(' ');
}
