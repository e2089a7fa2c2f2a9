import type { CardHighlight } from '@rackmates/core/models/cards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { radii, spacing, usePalette } from '../../theme';
import { formatPace, formatSet } from '../../utils/format';
import { CardText } from './CardText';

/** The set is drawn at up to this multiple of the display size. */
const MAX_MAGNIFICATION = 2;
/** The number of characters at the display size that fit across a card. */
const CHARACTERS_PER_LINE = 13;

interface CardHighlightViewProps {
  highlight: CardHighlight;
  scale: number;
}

export function CardHighlightView({ highlight, scale }: CardHighlightViewProps): ReactElement {
  const colors = usePalette();
  const { name, set, trackingType, isRecord } = highlight;
  const unit = useUnit();
  const setText = formatSet(set, trackingType, unit);
  const paceText = formatPace(set, trackingType, unit);
  const magnification = Math.min(MAX_MAGNIFICATION, CHARACTERS_PER_LINE / setText.length);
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
        scale={scale * magnification}
        variant="display"
        style={{ marginVertical: -spacing.xs * scale }}
      >
        {setText}
      </CardText>
      <CardText scale={scale} variant="heading" numberOfLines={1} style={styles.name}>
        {paceText ? `${name} · ${paceText}` : name}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: { flex: 1, justifyContent: 'center', alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
});
