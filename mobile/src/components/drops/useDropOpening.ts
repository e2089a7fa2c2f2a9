import type { Drop, Inventory } from '@rackmates/core/models/drops';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isOutcomeUnknown } from '../../services/requestErrors';
import { inventoryQuery, openDrop } from '../../stores/drops/dropsStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';

interface DropOpening {
  /** A snapshot from `startOpening` until `revealDrop`, so that the reward is not listed early. */
  inventory: Inventory;
  /** The drop that the server has opened, until it is dismissed. */
  openedDrop: Drop | null;
  isRevealed: boolean;
  startOpening: (dropId: string) => Promise<void>;
  revealDrop: (drop: Drop) => void;
  dismissDrop: () => void;
}

/** Steps a drop through the request, the build-up and the reveal. Reduced motion skips the build-up. */
export function useDropOpening(onReveal: (drop: Drop) => void): DropOpening {
  const currentInventory = useWorkingSet(inventoryQuery, (data) => data);
  const [inventorySnapshot, setInventorySnapshot] = useState<Inventory | null>(null);
  const [openedDrop, setOpenedDrop] = useState<Drop | null>(null);

  function revealDrop(drop: Drop): void {
    setInventorySnapshot(null);
    onReveal(drop);
  }

  async function startOpening(dropId: string): Promise<void> {
    setInventorySnapshot(inventorySnapshot ?? currentInventory);
    try {
      const isReducedMotion = await AccessibilityInfo.isReduceMotionEnabled();
      const drop = await openDrop(dropId);
      setOpenedDrop(drop);
      if (isReducedMotion) revealDrop(drop);
    } catch (error) {
      // The drop stays on screen if the server may have opened it, so that a retry reveals its reward.
      if (!isOutcomeUnknown(error)) setInventorySnapshot(null);
      throw error;
    }
  }

  return {
    inventory: inventorySnapshot ?? currentInventory,
    openedDrop,
    isRevealed: openedDrop !== null && inventorySnapshot === null,
    startOpening,
    revealDrop,
    dismissDrop: () => setOpenedDrop(null),
  };
}
