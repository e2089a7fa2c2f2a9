import type { CardHighlight } from '@rackmates/core/models/cards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { radii, spacing, usePalette } from '../../theme';
import { formatPace } from '../../utils/format';
import { CardText } from './CardText';
import { layOutHighlight, SUFFIX_SCALE } from './highlightText';

interface CardHighlightViewProps {
  highlight: CardHighlight;
  scale: number;
}

export function CardHighlightView({ highlight, scale }: CardHighlightViewProps): ReactElement {
  const colors = usePalette();
  const { name, set, trackingType, isRecord } = highlight;
  const unit = useUnit();
  const { value, suffix, magnification } = layOutHighlight(highlight, unit);
  const paceText = formatPace(set, trackingType, unit);
  const labelStyle = {
    paddingVertical: spacing.xs * scale,
    paddingHorizontal: spacing.sm * scale,
    borderRadius: radii.sm * scale,
    backgroundColor: isRecord ? colors.accent : colors.text,
  };
  return (
    <View style={styles.highlight}>
      <View style={labelStyle}>
        <CardText scale={scale} variant="overline" color="onAccent">
          {isRecord ? 'New record' : 'Top set'}
        </CardText>
      </View>
      <CardText
        testID="card-highlight"
        scale={scale * magnification}
        variant="display"
        style={{ marginVertical: -spacing.xs * scale }}
      >
        {value}
        <CardText
          scale={scale * magnification * SUFFIX_SCALE}
          variant="display"
          style={styles.suffix}
        >
          {suffix}
        </CardText>
      </CardText>
      <CardText scale={scale} variant="heading" numberOfLines={1} style={styles.name}>
        {paceText ? `${name} · ${paceText}` : name}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: { flex: 1, justifyContent: 'center', alignItems: 'flex-start' },
  // On Android, a nested text's line height would apply to the whole line.
  suffix: { lineHeight: undefined },
  name: { maxWidth: '100%' },
});
