import type { Cheer } from '@rackmates/core/models/cheers';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import { useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';
import { useDisplayNames } from '../../hooks/crews/useDisplayNames';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCheersStore } from '../../stores/live/cheersStore';
import { defineStyles } from '../../theme';
import { joinNames } from '../../utils/userNames';
import { Pill } from '../ui';

/** About as long as a set, so that a lifter under the bar sees it afterwards. */
const DISPLAY_DURATION_MS = 30 * SECOND_MS;

function CheerPill({ cheers }: { cheers: readonly Cheer[] }): ReactElement | null {
  const styles = useStyles();
  const names = useDisplayNames([...new Set(cheers.map(({ senderId }) => senderId))]);
  const label =
    names.length > 0
      ? `${joinNames(names)} ${names.length === 1 ? 'is' : 'are'} cheering you on`
      : undefined;
  const shownUntil = Math.max(...cheers.map(({ cheeredAt }) => cheeredAt));
  useAnnouncement(label);
  useEffect(() => {
    const timer = setTimeout(() => useCheersStore.setState({ shownUntil }), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [shownUntil]);
  if (!label) return null;
  return (
    <Pill
      role="status"
      label={label}
      tone="accent"
      icon="local-fire-department"
      style={styles.pill}
    />
  );
}

/** Belongs in an overlay. Taps pass through it to the row beneath. */
export function CheerNotice({ workoutId }: { workoutId: string }): ReactElement | null {
  const newCheers = useCheersStore(
    useShallow(({ cheers, shownUntil }) =>
      cheers.filter((cheer) => cheer.workoutId === workoutId && cheer.cheeredAt > shownUntil),
    ),
  );
  return newCheers.length > 0 ? <CheerPill cheers={newCheers} /> : null;
}

const useStyles = defineStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
