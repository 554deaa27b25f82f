export const FONT_FAMILIES = {
  light: 'Roboto_300Light',
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
} as const;

export const RADII = { card: 20, button: 16, field: 14, sheet: 28 } as const;
