import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { renderWithProviders } from '../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../test/support/mobile/testAccount';
import { PlanImportScreen } from '../PlanImportScreen';

jest.mock('expo-image-picker', () => ({
  CameraType: {},
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///camera.heic' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 1200,
    height: 1600,
    saveAsync: async () => ({ uri: 'file:///plan.jpg' }),
    release() {},
  };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

const PLAN_RESULT = [{ text: 'Bench 3x8', corners: null }];
const recognizeLines = jest.fn<(imageUri: string) => Promise<object>>();

function setCameraPermission(granted: boolean): void {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
}

async function pressButton(label: string): Promise<void> {
  await userEvent.press(await screen.findByText(label));
}

beforeEach(async () => {
  recognizeLines.mockReset().mockResolvedValue(PLAN_RESULT);
  setCameraPermission(true);
  await openTestAccount({ textRecognizer: { recognizeLines } });
  await renderWithProviders(<PlanImportScreen />);
});

test('a failed scan offers a retake', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  recognizeLines.mockRejectedValueOnce(new Error('Text recognition failed'));
  await pressButton('Take a photo');
  await screen.findByText("Couldn't read this plan");
  // Ends the button's double-tap interval.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton('Retake photo');

  expect(await screen.findByLabelText(/^Bench Press, 3 × 8\. /)).toBeTruthy();
  expect(recognizeLines.mock.calls.map(([imageUri]) => imageUri)).toEqual([
    'file:///plan.jpg',
    'file:///plan.jpg',
  ]);
});

test('a denied camera permission gives an explanation and a link to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  setCameraPermission(false);
  await pressButton('Take a photo');
  await screen.findByText(/needs the camera to photograph your plan/);
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(recognizeLines).not.toHaveBeenCalled();
});

test('the result of a cancelled scan is ignored', async () => {
  let resolveScan = (_result: object): void => {};
  recognizeLines.mockReturnValueOnce(new Promise((resolve) => (resolveScan = resolve)));
  await pressButton('Take a photo');
  await screen.findByText('Reading your plan…');
  await userEvent.press(screen.getByLabelText('Back'));
  await act(async () => resolveScan(PLAN_RESULT));

  expect(screen.queryByText('Check your plan')).toBeNull();
  expect(screen.getByText('Snap your plan')).toBeTruthy();
});
