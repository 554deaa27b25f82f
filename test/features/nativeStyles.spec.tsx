import { act } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { render, screen } from 'nativewind/test';

import { Button } from '../../src/components/button';
import tailwindConfig from '../../tailwind.config';

// These tests compile the Tailwind configuration with NativeWind's native pipeline.
const CLASS_NAMES = ['bg-raised', 'rounded-button', 'font-medium', 'text-body'];

async function renderButton() {
  const { darkMode, theme, plugins, corePlugins } = tailwindConfig;
  await render(<Button variant="secondary" label="Yes" onPress={jest.fn()} />, {
    config: { darkMode, theme, plugins, corePlugins, safelist: CLASS_NAMES },
    layers: { base: true },
  });
}

it.each([
  ['light', '#e9ebef'],
  ['dark', '#303030'],
] as const)(
  'resolves a colour token on an animated button in %s mode',
  async (scheme, backgroundColor) => {
    await renderButton();

    act(() => colorScheme.set(scheme));

    expect(screen.getByRole('button')).toHaveStyle({ backgroundColor, borderRadius: 16 });
  },
);

it('selects a font weight by family name alone', async () => {
  await renderButton();

  expect(screen.getByText('Yes')).toHaveStyle({
    fontFamily: 'Roboto_500Medium',
    fontWeight: undefined,
    lineHeight: 22,
  });
});
