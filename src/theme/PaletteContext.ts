import { createContext, use } from 'react';

import { darkPalette, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(darkPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}
