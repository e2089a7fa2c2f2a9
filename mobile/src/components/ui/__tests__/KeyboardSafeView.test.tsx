import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardSafeView } from '../KeyboardSafeView';

function emitKeyboardEvent(change: 'Show' | 'Hide', screenY: number) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

test('a view that mounts under an open keyboard is padded until the keyboard hides', async () => {
  await emitKeyboardEvent('Show', 500);
  await render(<KeyboardSafeView />);
  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { y: 50, height: 760 } } });
  expect(screen.root).toHaveStyle({ paddingBottom: 310 });

  await emitKeyboardEvent('Show', 450);
  expect(screen.root).toHaveStyle({ paddingBottom: 360 });

  await emitKeyboardEvent('Hide', 0);
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
