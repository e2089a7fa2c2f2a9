import type { CosmeticItem } from '@rackmates/core/catalog/cosmetics';
import { DEFAULT_EQUIPPED } from '@rackmates/core/catalog/cosmetics';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '../../stores/account/authStore';
import { equipItems } from '../../stores/drops/dropsStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { rarityTones } from '../../theme/cosmeticColors';
import { Card, Icon, Text, Touchable } from '../ui';
import { KIND_LABELS, RARITY_LABELS } from './cosmeticLabels';
import { ItemPreview } from './ItemPreview';

function LockedPreview(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.lock}>
      <Icon name="lock" size={sizes.iconMedium} color="textSecondary" />
    </View>
  );
}

interface ItemTileProps {
  item: CosmeticItem;
  isOwned: boolean;
}

function TileContent({
  item,
  isOwned,
  statusText,
}: ItemTileProps & { statusText?: string }): ReactNode {
  const styles = useStyles();
  const rarityColor = item.rarity === 'common' ? 'textSecondary' : rarityTones[item.rarity];
  return (
    <>
      <View aria-hidden style={[layoutStyles.centered, styles.preview]}>
        {isOwned ? <ItemPreview item={item} /> : <LockedPreview />}
      </View>
      <Text
        variant="bodyBold"
        color={isOwned ? 'text' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isOwned ? item.name : 'Locked'}
      </Text>
      <Text
        variant="caption"
        color={statusText ? 'accent' : rarityColor}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {statusText ?? RARITY_LABELS[item.rarity]}
      </Text>
    </>
  );
}

/** An owned colour, border or badge is a switch; turning it off restores the starter. */
export function ItemTile({ item, isOwned }: ItemTileProps): ReactElement {
  const styles = useStyles();
  const { equipped } = useCurrentUser();
  if (!isOwned || item.kind === 'reaction') {
    const label = `${isOwned ? item.name : 'Locked'} ${KIND_LABELS[item.kind]}, ${item.rarity}`;
    return (
      <Card accessible role="img" aria-label={label} style={styles.tile}>
        <TileContent item={item} isOwned={isOwned} />
      </Card>
    );
  }
  const isEquipped = equipped[item.kind] === item.id;
  const statusText = isEquipped ? 'Equipped' : undefined;
  return (
    <Touchable
      role="switch"
      aria-checked={isEquipped}
      onPress={() =>
        equipItems({ [item.kind]: isEquipped ? DEFAULT_EQUIPPED[item.kind] : item.id })
      }
    >
      {(isPending) => (
        <Card isHighlighted={isEquipped} style={styles.tile}>
          <TileContent item={item} isOwned statusText={isPending ? 'Saving…' : statusText} />
        </Card>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  preview: { height: sizes.button, marginBottom: spacing.xs },
  lock: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
