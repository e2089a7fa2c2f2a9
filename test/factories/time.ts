/** Wednesday at noon, so that no test crosses a day or week boundary by accident. */
export const TEST_START_TIME = Date.parse('2027-01-06T12:00:00Z');
