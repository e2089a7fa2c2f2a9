import type { Drop } from '@rackmates/core/models/drops';
import type { ReactElement } from 'react';
import { getNow } from '../../services/appServices';
import { useCrew } from '../../stores/crews/crewsStore';
import { formatShortDate } from '../../utils/format';
import { Button, Text } from '../ui';
import { DropLayout, PLATE_DIAMETER } from './DropLayout';
import { DropPlate } from './DropPlate';
import { getDropReward } from './dropReward';
import { RadialGlow } from './RadialGlow';
import { REVEAL_EFFECTS } from './revealEffects';
import { ShakingPlate } from './ShakingPlate';

interface ReadyDropProps {
  /** Once its status is `opened`, the build-up for its reward plays. */
  drop: Drop;
  readyDropCount: number;
  onOpen: () => Promise<void>;
  onBuildUpEnd: () => void;
}

export function ReadyDrop({
  drop,
  readyDropCount,
  onOpen,
  onBuildUpEnd,
}: ReadyDropProps): ReactElement {
  const crew = useCrew(drop.crewId);
  const isOpened = drop.status === 'opened';
  const plate = (
    <DropPlate diameter={PLATE_DIAMETER} color="reward">
      <Text variant="display" allowFontScaling={false}>
        ?
      </Text>
    </DropPlate>
  );
  return (
    <DropLayout
      overline={`Week of ${formatShortDate(drop.weekStart, getNow())}`}
      crewName={crew?.name}
      color="reward"
      backdrop={<RadialGlow />}
      artwork={
        isOpened ? (
          <ShakingPlate effect={REVEAL_EFFECTS[getDropReward(drop).rarity]} onEnd={onBuildUpEnd}>
            {plate}
          </ShakingPlate>
        ) : (
          plate
        )
      }
      title={readyDropCount > 1 ? `${readyDropCount} drops ready` : 'Goal met'}
    >
      <Button label="Open drop" isLoading={isOpened} onPress={onOpen} />
    </DropLayout>
  );
}
