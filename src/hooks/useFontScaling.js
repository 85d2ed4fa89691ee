import { createContext, useContext } from 'react';

/** False inside an illustration, whose text is part of a fixed-size drawing. */
export const FontScalingContext = createContext(true);

export function useFontScaling() {
  return useContext(FontScalingContext);
}
