import { expect, jest, test } from '@jest/globals';
import { beginLaunch, endLaunch, runAfterLaunch } from '../launchStore';

test('runAfterLaunch waits for both the launch and minDelayMs, unless it is cancelled', () => {
  const runNames: string[] = [];
  beginLaunch();
  runAfterLaunch(() => runNames.push('immediate'));
  runAfterLaunch(() => runNames.push('delayed'), 1500);
  const cancelTask = runAfterLaunch(() => runNames.push('cancelled'));

  jest.advanceTimersByTime(1000);
  expect(runNames).toEqual([]);

  cancelTask();
  endLaunch();
  jest.advanceTimersByTime(100);
  expect(runNames).toEqual(['immediate']);

  endLaunch();
  jest.advanceTimersByTime(400);
  expect(runNames).toEqual(['immediate', 'delayed']);
});
