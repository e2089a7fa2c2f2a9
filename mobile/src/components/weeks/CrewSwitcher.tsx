import type { Crew } from '@rackmates/core/models/crews';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { useCrews } from '../../stores/crews/crewsStore';
import { layoutStyles, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { CrewSwitcherSheet } from './CrewSwitcherSheet';

/** The crew's name. It switches between crews, or with only one opens its past weeks. */
export function CrewSwitcher({ crew }: { crew: Crew }): ReactElement {
  const canSwitch = useCrews().length > 1;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${crew.name}, ${canSwitch ? 'switch crew' : 'past weeks'}`}
        onPress={() =>
          canSwitch ? setIsSheetOpen(true) : openScreen('CrewWeeks', { crewId: crew.id })
        }
        style={styles.button}
      >
        <Text variant="overline" color="accent" numberOfLines={1} style={layoutStyles.shrink}>
          {crew.name}
        </Text>
        <Icon
          name={canSwitch ? 'expand-more' : 'chevron-right'}
          size={sizes.iconSmall}
          color="accent"
        />
      </Touchable>
      {isSheetOpen && <CrewSwitcherSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target around one line of small text.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    zIndex: 1,
  },
});
