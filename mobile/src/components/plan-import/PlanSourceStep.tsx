import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scanPlanPage, setPlanInputStep } from '../../actions/plan-import/planScanning';
import { choosePlanFile } from '../../actions/plan-import/planTexts';
import { Button, Column, EmptyState, Screen, ScreenHeader, Text } from '../ui';
import { PlanIllustration } from './PlanIllustration';
import { PLAN_IMPORT_TITLE, PlanStepHeader } from './PlanStepHeader';

/** The choice of a source, at first and after a photo that shows no plan. */
export function PlanSourceStep({ isRetry }: { isRetry: boolean }): ReactElement {
  return (
    <Screen
      header={isRetry ? <PlanStepHeader /> : <ScreenHeader title={PLAN_IMPORT_TITLE} />}
      footer={
        <>
          <Button
            label={isRetry ? 'Retake photo' : 'Take a photo'}
            icon="photo-camera"
            onPress={() => scanPlanPage('camera')}
          />
          <Button
            label="Choose from library"
            icon="photo-library"
            variant="secondary"
            size="medium"
            onPress={() => scanPlanPage('library')}
          />
          <Button
            label="Choose a file"
            icon="upload-file"
            variant="secondary"
            size="medium"
            onPress={choosePlanFile}
          />
          <Button
            label="Type or paste it"
            icon="keyboard"
            variant="secondary"
            size="medium"
            onPress={() => setPlanInputStep('typing')}
          />
        </>
      }
    >
      {isRetry ? (
        <EmptyState
          icon="image-not-supported"
          title="Couldn't read this plan"
          message="Lay the page flat in good light and fill the frame with it."
        />
      ) : (
        <Column gap="sm" justify="center" style={styles.introduction}>
          <Text role="heading" variant="title" align="center">
            Snap your plan
          </Text>
          <Text color="textSecondary" align="center">
            A notebook page, a printout, a screenshot or a spreadsheet. You check everything before
            saving.
          </Text>
          <PlanIllustration />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1 } });
