import { findInitial } from '@rackmates/core/rules/visibleText';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { MediaImage } from '../cards/MediaImage';
import { Text } from '../ui/Text';

const SIZES = {
  small: { diameter: sizes.avatarSmall, textVariant: 'captionBold' },
  medium: { diameter: sizes.avatar, textVariant: 'bodyBold' },
  large: { diameter: sizes.avatarLarge, textVariant: 'heading' },
} as const;
export type AvatarSize = keyof typeof SIZES;

const RADIUS_FRACTIONS = { circle: 0.5, square: 0.3 } as const;

interface AvatarFrameProps {
  name: string;
  pictureId: string | null | undefined;
  backgroundColor: string;
  shape: keyof typeof RADIUS_FRACTIONS;
  size?: AvatarSize;
  children?: ReactNode;
}

/** An initial, which the picture covers once it has loaded. */
export function AvatarFrame(props: AvatarFrameProps): ReactElement {
  const { name, pictureId, backgroundColor, shape, size = 'medium', children } = props;
  const { diameter, textVariant } = SIZES[size];
  const borderRadius = diameter * RADIUS_FRACTIONS[shape];
  const shapeStyle = { width: diameter, height: diameter, borderRadius, backgroundColor };
  const initial = (
    <Text
      aria-hidden
      variant={textVariant}
      color="onAccent"
      align="center"
      allowFontScaling={false}
      style={[styles.initial, shapeStyle, { lineHeight: diameter }]}
    >
      {findInitial(name) ?? '?'}
    </Text>
  );
  if (!pictureId && !children) return initial;
  return (
    <View aria-hidden style={{ width: diameter, height: diameter }}>
      {children}
      {initial}
      {pictureId ? (
        <MediaImage
          key={pictureId}
          mediaId={pictureId}
          size="thumbnail"
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ initial: { flexShrink: 0, overflow: 'hidden' } });
