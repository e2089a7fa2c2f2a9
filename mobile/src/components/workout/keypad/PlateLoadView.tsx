import { computePlateLoad, type PlateLoadInput } from '@rackmates/core/rules/plates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, spacing } from '../../../theme';
import { Column, Row, Text } from '../../ui';
import { BarbellDrawing } from './BarbellDrawing';

const MAX_LISTED_PLATES = 7;
const MAX_TITLE_LENGTH = 10;

/** "25, 15"; a long load is counted, as in "7 × 25, 5". */
function formatPlates(plates: readonly number[]): string {
  if (plates.length <= MAX_LISTED_PLATES) return plates.join(', ') || 'No plates';
  return [...new Set(plates)]
    .map((weight) => {
      const count = plates.filter((plate) => plate === weight).length;
      return count > 1 ? `${count} × ${weight}` : weight;
    })
    .join(', ');
}

export function PlateLoadView(input: PlateLoadInput): ReactElement {
  const { unit, barWeight } = input;
  const { platesPerSide, loadedWeight, status } = computePlateLoad(input);
  const platesText = formatPlates(platesPerSide);
  return (
    <Row role="group" aria-label="Plates" gap="sm">
      <View aria-hidden style={layoutStyles.fill}>
        <BarbellDrawing platesPerSide={platesPerSide} unit={unit} />
      </View>
      <Column align="flex-end" style={styles.summary}>
        {status === 'belowBar' ? (
          <Text variant="caption" color="textSecondary" align="right">
            {`Lighter than\nthe ${barWeight} ${unit} bar`}
          </Text>
        ) : (
          <>
            <Text variant="caption" color="textSecondary">
              Each side
            </Text>
            <Text
              variant={platesText.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
              align="right"
            >
              {platesText}
            </Text>
          </>
        )}
        {status === 'nearestLower' && (
          <Text variant="smallBold" color="accent" align="right">
            Nearest lower: {loadedWeight} {unit}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { maxWidth: '54%', paddingRight: spacing.lg } });
