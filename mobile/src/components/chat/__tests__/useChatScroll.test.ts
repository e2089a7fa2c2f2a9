import { act, renderHook } from '@testing-library/react-native';
import { useChatScroll } from '../useChatScroll';

/** `openingRowY` is the position of the row at which the list opens. */
async function renderChatScroll(openingRowY?: number) {
  const { result } = await renderHook(useChatScroll);
  if (openingRowY !== undefined) {
    result.current.listProps.ref.current = {
      props: { initialScrollIndex: 4 },
      getFirstItemOffset: () => 0,
      getLayout: () => ({ y: openingRowY, height: 40 }),
    };
  }
  const emitScroll = (offset, contentHeight, height = 700) =>
    act(async () =>
      result.current.listProps.onScroll({
        nativeEvent: {
          contentOffset: { y: offset },
          contentSize: { height: contentHeight },
          layoutMeasurement: { height },
        },
      }),
    );
  return { result, emitScroll };
}

test('a late scroll event of an unmounted list does not count as reaching the end', async () => {
  const { result, emitScroll } = await renderChatScroll();
  await emitScroll(1000, 5000);
  await emitScroll(0, 0, 0);
  expect(result.current.isAtLatest).toBe(false);
  await emitScroll(4300, 5000);
  expect(result.current.isAtLatest).toBe(true);
});

test('a list that is clamped to its end while opening has not reached the end', async () => {
  const { result, emitScroll } = await renderChatScroll(120);
  await emitScroll(600, 1300);
  expect(result.current.isAtLatest).toBe(false);
  await emitScroll(550, 1250);
  expect(result.current.isAtLatest).toBe(false);
  await emitScroll(120, 1250);
  await emitScroll(550, 1250);
  expect(result.current.isAtLatest).toBe(true);
});

test('a list that opens at a row near its end is at the end', async () => {
  const { result, emitScroll } = await renderChatScroll(1100);
  await emitScroll(550, 1250);
  expect(result.current).toMatchObject({ isAtLatest: true, isOpening: false });
});
