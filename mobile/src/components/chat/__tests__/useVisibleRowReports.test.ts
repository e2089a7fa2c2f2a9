import { renderHook } from '@testing-library/react-native';
import { useVisibleRowReports } from '../useVisibleRowReports';

const MARKER_ROWS = [{ id: 'marker' }, { id: 'first' }];
const END_ROWS = [{ id: 'last' }];

async function renderReports() {
  const reportRows = jest.fn();
  const { result } = await renderHook(() => useVisibleRowReports('marker', reportRows));
  return { emitRows: result.current, listReports: () => reportRows.mock.calls.flat(1) };
}

test('rows that an opening list reports before it returns to its marker do not count as seen', async () => {
  const { emitRows, listReports } = await renderReports();
  [MARKER_ROWS, END_ROWS, MARKER_ROWS].forEach((rows) => emitRows(rows));
  jest.advanceTimersByTime(5000);
  expect(listReports()).toEqual([MARKER_ROWS, MARKER_ROWS]);
});

test('rows to which the user scrolls count as seen, and at once after the opening', async () => {
  const { emitRows, listReports } = await renderReports();
  emitRows(END_ROWS);
  jest.advanceTimersByTime(5000);
  emitRows(END_ROWS);
  expect(listReports()).toEqual([END_ROWS, END_ROWS]);
});
