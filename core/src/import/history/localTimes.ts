import { convertFromLocalTime, convertToLocalTime, DAY_MS } from '../../rules/calendar';

/** No zone changes its offset and changes it back within this period. */
const PERIOD_MS = 14 * DAY_MS;

/** Returns `convertFromLocalTime` for one zone, with one offset lookup per period instead of two per time. */
export function createLocalTimeConverter(timeZone: string): (localTime: number) => number {
  const offsetsByPeriod = new Map<number, number>();
  const getOffsetMs = (periodIndex: number): number => {
    const timestamp = periodIndex * PERIOD_MS;
    const offsetMs =
      offsetsByPeriod.get(periodIndex) ?? convertToLocalTime(timestamp, timeZone) - timestamp;
    offsetsByPeriod.set(periodIndex, offsetMs);
    return offsetMs;
  };
  return (localTime) => {
    const offsetMs = getOffsetMs(Math.round(localTime / PERIOD_MS));
    const isConstant =
      offsetMs === getOffsetMs(Math.floor((localTime - DAY_MS) / PERIOD_MS)) &&
      offsetMs === getOffsetMs(Math.ceil((localTime + DAY_MS) / PERIOD_MS));
    return isConstant ? localTime - offsetMs : convertFromLocalTime(localTime, timeZone);
  };
}
