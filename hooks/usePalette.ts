import { useTheme } from '@rneui/themed';

import { darkPalette, lightPalette, type Palette } from '../consts/palette';

export function usePalette(): Palette {
  const { theme } = useTheme();
  return theme.mode === 'dark' ? darkPalette : lightPalette;
}
