export { layoutStyles, radii, sizes, spacing } from './layout';
export {
  brandGradient,
  memberColors,
  palettes,
  type ColorName,
  type Palette,
  type Scheme,
  type Tone,
} from './palettes';
export { SchemeContext, setAppScheme, defineStyles, usePalette, useScheme } from './scheme';
export { fontFamilies, textVariants, type TextVariant } from './typography';
