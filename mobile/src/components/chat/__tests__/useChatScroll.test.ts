import { act, renderHook } from '@testing-library/react-native';
import { useChatScroll } from '../useChatScroll';

test('a late scroll event of an unmounted list does not count as reaching the end', async () => {
  const { result } = await renderHook(useChatScroll);
  const emitScroll = (offset, contentHeight, height) =>
    act(async () =>
      result.current.listProps.onScroll({
        nativeEvent: {
          contentOffset: { y: offset },
          contentSize: { height: contentHeight },
          layoutMeasurement: { height },
        },
      }),
    );
  await emitScroll(1000, 5000, 700);
  await emitScroll(0, 0, 0);
  expect(result.current.isAtLatest).toBe(false);
  await emitScroll(4300, 5000, 700);
  expect(result.current.isAtLatest).toBe(true);
});
