import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { palettes, type Palette, type Scheme } from './palettes';

/** A nested provider fixes the scheme of artwork that everyone must see alike, such as a card. */
export const SchemeContext = createContext<Scheme>('dark');

export const useScheme = (): Scheme => use(SchemeContext);
export const usePalette = (): Palette => palettes[useScheme()];

let appScheme: Scheme = 'dark';

/** Tells `defineStyles` the scheme of the root provider. */
export function setAppScheme(scheme: Scheme): void {
  appScheme = scheme;
}

/**
 * Returns a hook for styles that depend on the palette. Each scheme's sheet is created once: the
 * app's at once, so that preloading a module covers its styles, and the other on first use.
 */
export function defineStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  getStyles: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const getSheet = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(getStyles(palettes[scheme])));
  getSheet(appScheme);
  return function useStyles() {
    return getSheet(useScheme());
  };
}
