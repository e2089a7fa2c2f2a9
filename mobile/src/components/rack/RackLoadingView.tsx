import type { Unit } from '@rackmates/core/models/primitives';
import type { PlateLoad } from '@rackmates/core/rules/plates';
import type { RackLoading } from '@rackmates/core/rules/rack/rackLoading';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, sizes } from '../../theme';
import { Column, Icon, Row } from '../ui';
import { BarbellDrawing } from '../workout/keypad/BarbellDrawing';
import { RackText } from './RackText';

export const RACK_DRAWING_HEIGHT = 76;

const INEXACT_LABELS = { nearestLower: 'Nearest lower', belowBar: 'Bar alone' };

interface LoadViewProps {
  label: string;
  load: PlateLoad;
  unit: Unit;
  hasDrawing: boolean;
  isHighlighted?: boolean;
}

function LoadView({ label, load, unit, hasDrawing, isHighlighted }: LoadViewProps): ReactElement {
  const textProps = isHighlighted
    ? ({ variant: 'smallBold', color: 'accent' } as const)
    : ({ variant: 'small', color: 'textSecondary' } as const);
  return (
    <Column style={hasDrawing ? layoutStyles.fill : layoutStyles.shrink}>
      {hasDrawing && (
        <View aria-hidden>
          <BarbellDrawing
            platesPerSide={load.platesPerSide}
            unit={unit}
            height={RACK_DRAWING_HEIGHT}
          />
        </View>
      )}
      <Row>
        <RackText {...textProps} style={layoutStyles.shrink}>
          {label}
        </RackText>
        <RackText {...textProps} style={styles.weight}>{`: ${load.loadedWeight} ${unit}`}</RackText>
      </Row>
    </Column>
  );
}

interface RackLoadingViewProps extends RackLoading, Pick<LoadViewProps, 'unit' | 'hasDrawing'> {
  lifterName: string;
}

export function RackLoadingView({
  currentLoad,
  nextLoad,
  lifterName,
  ...props
}: RackLoadingViewProps): ReactElement {
  const { status } = nextLoad;
  return (
    <Row gap="sm" justify="center">
      <LoadView {...props} label="On the bar" load={currentLoad} />
      <Icon name="arrow-forward" size={props.hasDrawing ? sizes.iconMedium : sizes.iconSmall} />
      <LoadView
        {...props}
        label={status === 'exact' ? `For ${lifterName}` : INEXACT_LABELS[status]}
        load={nextLoad}
        isHighlighted={status !== 'exact'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ weight: { flexShrink: 0 } });
