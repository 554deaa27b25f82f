const SHARED_COLORS = {
  primary: '#2B6CE8',
  onPrimary: '#FFFFFF',
  progress: '#448AFF',
  progressMuted: '#448AFF66',
  spentBar: '#F0914A',
  spentBarMuted: '#F0914A59',
  essentialsBar: '#2FB89D',
  dangerFill: '#C62828',
  scrim: '#00000099',
} as const;

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F4F5F7',
  card: '#FFFFFF',
  raised: '#E9EBEF',
  border: '#E1E3E8',
  text: '#191919',
  muted: '#5F636B',
  accent: '#1F5FD6',
  inverseAccent: '#6FA4FF',
  danger: '#C62828',
  kept: '#1A54C2',
  keptFill: '#DCE8FF',
  essentials: '#076B5A',
  essentialsFill: '#D3F2EA',
  frozen: '#5B3FC4',
  frozenFill: '#E9E2FF',
  spent: '#9A4607',
  spentFill: '#FFE5CF',
} as const;

export type HexColor = `#${string}`;
export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, HexColor>;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#191919',
  card: '#242424',
  raised: '#303030',
  border: '#363636',
  text: '#F5F5F5',
  muted: '#A8A8A8',
  accent: '#6FA4FF',
  inverseAccent: '#1F5FD6',
  danger: '#FF8A80',
  kept: '#8DB8FF',
  keptFill: '#1F3357',
  essentials: '#62D6BE',
  essentialsFill: '#173D37',
  frozen: '#C4B2FF',
  frozenFill: '#342C55',
  spent: '#FFB074',
  spentFill: '#4A2E17',
};
