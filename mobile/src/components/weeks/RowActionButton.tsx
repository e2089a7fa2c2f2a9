import type { ReactElement } from 'react';
import { defineStyles, radii, sizes, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import type { TouchableProps } from '../ui/Touchable';

/** A small outlined pill inside a full touch target. */
export function RowActionButton({
  label,
  ...props
}: TouchableProps & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.button}>
      {(isPending) => (
        <Text
          variant="captionBold"
          color="accent"
          style={[styles.label, isPending && styles.pending]}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  pending: { opacity: 0.6 },
}));
