import { createSeededRandom } from '../../../dev/seed/seededRandom';

/** The probability per TCP segment, storage write or mail. */
const FAULT_RATES = {
  droppedRequest: 0.02,
  lateRequest: 0.01,
  droppedResponse: 0.02,
  failedStorageWrite: 0.02,
  clientCrash: 0.01,
  failedMail: 0.4,
};

type RandomFault = keyof typeof FAULT_RATES;
type Fault = RandomFault | 'serverKill' | 'terminatedConnection';

export function createFaultInjector(seed: number) {
  const random = createSeededRandom(seed);
  const countsByFault: Partial<Record<Fault, number>> = {};
  let isEnabled = true;

  function recordFault(fault: Fault, count = 1): void {
    countsByFault[fault] = (countsByFault[fault] ?? 0) + count;
  }

  return {
    random,
    countsByFault,
    recordFault,
    shouldInject(fault: RandomFault): boolean {
      const isInjected = isEnabled && random.nextFloat() < FAULT_RATES[fault];
      if (isInjected) recordFault(fault);
      return isInjected;
    },
    disableFaults: () => void (isEnabled = false),
  };
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;
