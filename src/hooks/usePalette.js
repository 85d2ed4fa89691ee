import { createContext, useContext } from 'react';

import { DARK_PALETTE, LIGHT_PALETTE } from '../theme/palettes';

export const ColorSchemeContext = createContext('light');

/** Returns 'light' or 'dark', from the Appearance setting or else the system. */
export function useAppColorScheme() {
  return useContext(ColorSchemeContext);
}

export function usePalette() {
  return useAppColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
