import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles, radii, sizes, spacing } from '../../theme';

const ANIMATION = { duration: 200 };
export const SHEET_HANDLE_HEIGHT = spacing.xs + 2 * spacing.md;

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackground(): ReactElement {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

/** A bottom sheet in the app's look, which closes when its handle is dragged down. */
export function SheetSurface(props: BottomSheetProps): ReactElement {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      enablePanDownToClose
      // The over-drag padding would show as an empty band when a field gets focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableContentPanningGesture={false}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      {...props}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderTopWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
    boxShadow: `0 -8px 24px ${colors.scrim}`,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: spacing.xs,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
}));
