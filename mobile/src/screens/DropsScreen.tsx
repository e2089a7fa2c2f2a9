import {
  COSMETIC_ITEMS,
  findCosmeticItem,
  type CosmeticKind,
} from '@rackmates/core/catalog/cosmetics';
import { useState, type ReactElement } from 'react';
import { InventoryGrid } from '../components/cosmetics/InventoryGrid';
import { ReadyDrop } from '../components/drops/ReadyDrop';
import { RevealedDrop } from '../components/drops/RevealedDrop';
import { useDropOpening } from '../components/drops/useDropOpening';
import { WeekDrops } from '../components/drops/WeekDrops';
import { FirstDownloadState } from '../components/sync/FirstDownloadState';
import { Notice, Screen, ScreenHeader, Text } from '../components/ui';
import { useAccountDataStatus } from '../hooks/sync/useAccountDataStatus';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useIsOffline } from '../stores/sync/connectionStore';

function LoadedDropsScreen({ params }: ScreenProps<'Drops'>): ReactElement {
  const [kind, setKind] = useState<CosmeticKind>(params?.section === 'badges' ? 'badge' : 'color');
  const { inventory, openedDrop, isRevealed, startOpening, revealDrop, dismissDrop } =
    useDropOpening(({ itemId }) => setKind(findCosmeticItem(itemId ?? '')?.kind ?? 'badge'));
  const isOffline = useIsOffline();
  const readyDrops = inventory.drops.filter(({ status }) => status === 'ready');
  const drop = openedDrop ?? readyDrops[0];

  return (
    <Screen
      header={
        <ScreenHeader title="Drops">
          <Text variant="caption" color="textSecondary">
            {inventory.ownedItemIds.length} of {COSMETIC_ITEMS.length} collected
          </Text>
        </ScreenHeader>
      }
    >
      {isOffline && (
        <Notice
          icon="cloud-off"
          message="You're offline. Connect to open drops and change your look."
        />
      )}
      {drop && isRevealed && <RevealedDrop drop={drop} onDismiss={dismissDrop} />}
      {drop && !isRevealed && (
        <ReadyDrop
          drop={drop}
          readyDropCount={readyDrops.length}
          onOpen={() => startOpening(drop.id)}
          onBuildUpEnd={() => revealDrop(drop)}
        />
      )}
      <WeekDrops drops={inventory.drops} showsOpened={!drop} />
      <InventoryGrid
        ownedItemIds={inventory.ownedItemIds}
        awardItemIds={inventory.awardItemIds}
        kind={kind}
        onChangeKind={setKind}
      />
    </Screen>
  );
}

export function DropsScreen({ params }: ScreenProps<'Drops'>): ReactElement {
  if (useAccountDataStatus() === 'loaded') return <LoadedDropsScreen params={params} />;
  return (
    <Screen header={<ScreenHeader title="Drops" />}>
      <FirstDownloadState subject="Your drops" />
    </Screen>
  );
}
