import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addPlanTexts } from '../../actions/plan-import/planTexts';
import { usePlanTextStore } from '../../stores/plan-import/planImportStore';
import { layoutStyles, sizes, spacing } from '../../theme';
import { waitForPaint } from '../../utils/waitForPaint';
import { Button, Screen, TextField } from '../ui';
import { PlanStepHeader } from './PlanStepHeader';

const EXAMPLE_TEXT = 'Push day\nBench 3x8\nOHP 3x8-10\n\nPull day\nDeadlift 1x5';
/** The height of the field's label and message. */
const FIELD_CHROME_HEIGHT = sizes.touchTarget * 2;

export function PlanTypingStep(): ReactElement {
  const text = usePlanTextStore((state) => state.text);
  const [error, setError] = useState<string>();
  // The field scrolls within the space above the keyboard, which keeps the cursor in view.
  const [availableHeight, setAvailableHeight] = useState(0);

  async function readPlan(): Promise<void> {
    await waitForPaint();
    const errorMessage = addPlanTexts([text]);
    setError(errorMessage);
    if (!errorMessage) usePlanTextStore.setState({ text: '' });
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
