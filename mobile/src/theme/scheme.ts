import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { palettes, type Palette, type Scheme } from './palettes';

/** A nested provider fixes the scheme of artwork that everyone must see alike, such as a card. */
export const SchemeContext = createContext<Scheme>('dark');

export const useScheme = (): Scheme => use(SchemeContext);
export const usePalette = (): Palette => palettes[useScheme()];

/** The scheme whose sheet was last created on demand, which predicts the one that the next module needs. */
let latestScheme: Scheme = 'dark';

/**
 * Returns a hook for styles that depend on the palette. Each scheme's sheet is created once: the
 * likely one at once, so that preloading a module covers its styles, and the other on first use.
 */
export function defineStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  getStyles: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  function createSheet(scheme: Scheme): Styles {
    latestScheme = scheme;
    return (sheets[scheme] = StyleSheet.create(getStyles(palettes[scheme])));
  }
  createSheet(latestScheme);
  return function useStyles() {
    const scheme = useScheme();
    return sheets[scheme] ?? createSheet(scheme);
  };
}
