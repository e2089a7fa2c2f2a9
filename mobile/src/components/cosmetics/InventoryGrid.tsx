import {
  isAwardItem,
  listCosmeticItems,
  type CosmeticItem,
  type CosmeticKind,
} from '@rackmates/core/catalog/cosmetics';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../stores/account/authStore';
import { spacing } from '../../theme';
import { ChipGroup, Column, Row, Text, type ChipOption } from '../ui';
import { Avatar } from '../users/Avatar';
import { EquippedPreview } from './EquippedPreview';
import { ItemTile } from './ItemTile';

const KIND_OPTIONS: ChipOption<CosmeticKind>[] = [
  { value: 'color', label: 'Colours' },
  { value: 'border', label: 'Borders' },
  { value: 'badge', label: 'Badges' },
  { value: 'reaction', label: 'Reactions' },
];

function OwnBubblePreview(): ReactElement {
  const user = useCurrentUser();
  return (
    <Row role="group" aria-label="How your crew sees you" gap="sm" style={styles.preview}>
      <Avatar user={user} />
      <EquippedPreview user={user} />
    </Row>
  );
}

interface ItemTilesProps {
  ownedItemIds: readonly string[];
  /** An award has no locked tile, since no drop can give it. */
  awardItemIds?: readonly string[];
  kind: CosmeticKind;
}

const ItemTiles = memo(function ItemTiles({
  ownedItemIds,
  awardItemIds = [],
  kind,
}: ItemTilesProps): ReactElement {
  const isOwned = ({ id }: CosmeticItem): boolean =>
    ownedItemIds.includes(id) || awardItemIds.includes(id);
  const items = listCosmeticItems(kind).filter((item) => isOwned(item) || !isAwardItem(item.id));
  return (
    <Row wrap style={styles.grid}>
      {[...items.filter(isOwned), ...items.filter((item) => !isOwned(item))].map((item) => (
        <View key={item.id} style={styles.cell}>
          <ItemTile item={item} isOwned={isOwned(item)} />
        </View>
      ))}
    </Row>
  );
});

interface InventoryGridProps extends ItemTilesProps {
  onChangeKind: (kind: CosmeticKind) => void;
}

/** The items of one kind, owned ones first. */
export const InventoryGrid = memo(function InventoryGrid({
  kind,
  onChangeKind,
  ...itemIds
}: InventoryGridProps): ReactElement {
  return (
    <Column gap="sm">
      <ChipGroup
        fill
        label="Item type"
        options={KIND_OPTIONS}
        value={kind}
        onChange={onChangeKind}
      />
      {kind === 'reaction' ? (
        <Text variant="caption" color="textSecondary">
          Press and hold a message to react with any of yours.
        </Text>
      ) : (
        <OwnBubblePreview />
      )}
      <ItemTiles {...itemIds} kind={kind} />
    </Column>
  );
});

const styles = StyleSheet.create({
  // Fits the widest border, so that equipping one does not move the grid.
  preview: { minHeight: 68 },
  grid: { marginHorizontal: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});
