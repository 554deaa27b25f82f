import { Roboto_300Light } from '@expo-google-fonts/roboto/300Light';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './metrics';

/** Loads the bundled fonts and returns whether loading has ended. A failure leaves the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.light]: Roboto_300Light,
    [FONT_FAMILIES.regular]: Roboto_400Regular,
    [FONT_FAMILIES.medium]: Roboto_500Medium,
  });
  return isLoaded || error !== null;
}
