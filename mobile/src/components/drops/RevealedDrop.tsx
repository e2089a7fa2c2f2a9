import { findCosmeticItem, type CosmeticItem } from '@rackmates/core/catalog/cosmetics';
import type { Drop } from '@rackmates/core/models/drops';
import { impactAsync } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCurrentUser } from '../../stores/account/authStore';
import { equipItems, useReadyDropCount } from '../../stores/drops/dropsStore';
import { layoutStyles, SchemeContext, sizes } from '../../theme';
import { rarityTones, revealGradients } from '../../theme/cosmeticColors';
import { BadgeIcon } from '../cosmetics/BadgeIcon';
import { ItemPreview } from '../cosmetics/ItemPreview';
import { Button, Row } from '../ui';
import { DropLayout } from './DropLayout';
import { getDropReward } from './dropReward';
import { RevealBurst } from './RevealBurst';
import { REVEAL_EFFECTS } from './revealEffects';

function UpgradedBadge(): ReactElement {
  const badge = findCosmeticItem(useCurrentUser().equipped.badge ?? '', 'badge');
  return <BadgeIcon badgeId={badge?.id ?? 'badge-crown'} size={sizes.touchTarget} />;
}

function EquipButton({ item }: { item: CosmeticItem<'color' | 'border' | 'badge'> }): ReactElement {
  const isEquipped = useCurrentUser().equipped[item.kind] === item.id;
  return (
    <Button
      label={isEquipped ? 'Equipped' : 'Equip'}
      icon={isEquipped ? 'check' : undefined}
      variant={isEquipped ? 'secondary' : 'primary'}
      disabled={isEquipped}
      onPress={() => equipItems({ [item.kind]: item.id })}
      style={layoutStyles.fill}
    />
  );
}

interface RevealedDropProps {
  drop: Drop;
  onDismiss: () => void;
}

export function RevealedDrop({ drop, onDismiss }: RevealedDropProps): ReactElement {
  const { item, rarity, title, caption } = getDropReward(drop);
  const effect = REVEAL_EFFECTS[rarity];
  const hasNextDrop = useReadyDropCount() > 0;

  useAnnouncement(`${title}. ${caption}`);
  useEffect(() => void impactAsync(effect.impactStyle), [effect]);

  return (
    <SchemeContext value="dark">
      <DropLayout
        overline={caption}
        color={rarityTones[rarity]}
        backdrop={<LinearGradient colors={revealGradients[rarity]} style={layoutStyles.fill} />}
        artwork={
          <RevealBurst effect={effect} tone={rarityTones[rarity]}>
            {item ? <ItemPreview item={item} /> : <UpgradedBadge />}
          </RevealBurst>
        }
        title={title}
      >
        <Row gap="sm">
          <Button
            label={hasNextDrop ? 'Next drop' : 'Done'}
            variant="secondary"
            onPress={onDismiss}
            style={layoutStyles.fill}
          />
          {item && item.kind !== 'reaction' && <EquipButton item={item} />}
        </Row>
      </DropLayout>
    </SchemeContext>
  );
}
