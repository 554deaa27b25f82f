import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';
import { FONT_FAMILIES, RADII } from './src/theme/metrics';

function toKebabCase(tokenName: string): string {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toCssVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${toKebabCase(name)}`, value]),
  );
}

const colorNames = Object.keys(LIGHT_COLORS).map(toKebabCase);

export default {
  content: { relative: true, files: ['./src/**/*.tsx', './dev/*.tsx', './dev/panel/**/*.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings.
  presets: [require('nativewind/preset')],
  // No `dark:` class is used. With the default, NativeWind's web runtime throws under the dev server.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      display: ['28px', '34px'],
      title: ['20px', '26px'],
      body: ['16px', '22px'],
      detail: ['14px', '20px'],
      caption: ['12px', '16px'],
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
  // Android resolves a bundled weight by family name only, so `font-medium` selects a family.
  corePlugins: { fontWeight: false, preflight: false },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(DARK_COLORS) },
      }),
    ),
  ],
} satisfies Config;
