import { formatViewBox, type Picture } from '@rackmates/core/drawing/scene';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useScheme } from '../../theme';
import { illustrationPaints } from '../../theme/illustrationPaints';

/** Fits the picture into its parent. */
export const PictureView = memo(function PictureView({ picture }: { picture: Picture }) {
  const paints = illustrationPaints[useScheme()];
  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(picture.bounds)}>
      {picture.paths.map(({ path, paint }, index) => (
        <Path key={index} d={path} {...paints[paint]} />
      ))}
    </Svg>
  );
});
