import { computePlateLoad, type PlateLoadInput } from '@rackmates/core/rules/plates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, spacing } from '../../../theme';
import { Column, Row, Text } from '../../ui';
import type { TextProps } from '../../ui/Text';
import { MAX_TABLE_FONT_SCALE } from '../setTableLayout';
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

/** The panel has a fixed height. */
function SummaryText(props: TextProps): ReactElement {
  return <Text align="right" maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} {...props} />;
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
          <SummaryText variant="caption" color="textSecondary">
            {`Lighter than\nthe ${barWeight} ${unit} bar`}
          </SummaryText>
        ) : (
          <>
            <SummaryText variant="caption" color="textSecondary">
              Each side
            </SummaryText>
            <SummaryText variant={platesText.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
              {platesText}
            </SummaryText>
          </>
        )}
        {status === 'nearestLower' && (
          <SummaryText variant="smallBold" color="accent">
            Nearest lower: {loadedWeight} {unit}
          </SummaryText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { maxWidth: '54%', paddingRight: spacing.lg } });
