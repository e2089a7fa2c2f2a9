import { countCodePoints } from '@rackmates/core/models/primitives';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setPlanInputStep } from '../../actions/plan-import/planScanning';
import { addPlanPage, usePlanTextStore } from '../../stores/plan-import/planImportStore';
import { layoutStyles, sizes, spacing } from '../../theme';
import { formatInteger } from '../../utils/format';
import { waitForPaint } from '../../utils/waitForPaint';
import { Button, Screen, TextField } from '../ui';
import { PlanStepHeader } from './PlanStepHeader';

const MAX_PLAN_TEXT_LENGTH = 50_000;
const EXAMPLE_TEXT = 'Push day\nBench 3x8\nOHP 3x8-10\n\nPull day\nDeadlift 1x5';
/** The height of the field's label and message. */
const FIELD_CHROME_HEIGHT = sizes.touchTarget * 2;

export function PlanTypingStep(): ReactElement {
  const text = usePlanTextStore((state) => state.text);
  const [error, setError] = useState<string>();
  // The field scrolls within the space above the keyboard, which keeps the cursor in view.
  const [availableHeight, setAvailableHeight] = useState(0);

  async function readPlan(): Promise<void> {
    if (countCodePoints(text) > MAX_PLAN_TEXT_LENGTH) {
      return setError(
        `That's over ${formatInteger(MAX_PLAN_TEXT_LENGTH)} characters. Add it in parts.`,
      );
    }
    await waitForPaint();
    if (!addPlanPage(text.split(/\r\n|[\n\r\u2028\u2029]/))) {
      return setError('Add at least one exercise, such as Bench 3x8.');
    }
    usePlanTextStore.setState({ text: '' });
    setPlanInputStep('idle');
  }

  return (
    <Screen
      isScrollable={false}
      header={<PlanStepHeader />}
      footer={<Button label="Read plan" onPress={readPlan} />}
    >
      <View
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
        style={[layoutStyles.fill, styles.content]}
      >
        <TextField
          label="Your plan"
          hint="One exercise a line, under the name of each day."
          placeholder={EXAMPLE_TEXT}
          multiline
          autoFocus
          autoCorrect={false}
          value={text}
          error={error}
          onChangeText={(nextText) => {
            setError(undefined);
            usePlanTextStore.setState({ text: nextText });
          }}
          style={{ height: Math.max(0, availableHeight - FIELD_CHROME_HEIGHT) }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, overflow: 'hidden' },
});
