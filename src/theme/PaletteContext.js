import { createContext, useContext } from 'react';

import { lightPalette } from './palettes';

/** The app provides the light or dark palette; a green panel overrides it for its children. */
export const PaletteContext = createContext(lightPalette);

export function useColors() {
  return useContext(PaletteContext);
}
