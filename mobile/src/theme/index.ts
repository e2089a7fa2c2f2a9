export { accentGradient, colors, memberColors, type ColorName, type Tone } from './colors';
export { layoutStyles, radii, sizes, spacing } from './layout';
export { fontFamilies, textVariants, type TextVariant } from './typography';
