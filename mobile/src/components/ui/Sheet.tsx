import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useFormScroll } from '../../hooks/ui/useFormScroll';
import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { removeSheet, setSheet } from '../../stores/overlays/sheetStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { Deferred } from './Deferred';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Text } from './Text';

const ANIMATION = { duration: 200 };

interface SheetProps {
  title: string;
  /** Keeps the title for screen readers only. */
  isTitleHidden?: boolean;
  /** The caller stops rendering the sheet. */
  onClose: () => void;
  /** Reports the layout of the content, for a screen that keeps a row visible above the sheet. */
  onLayout?: ViewProps['onLayout'];
  /** `false` leaves the screen behind the sheet visible and usable. */
  isModal?: boolean;
  children: ReactNode;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackground(): ReactElement {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetFrame({
  title,
  isTitleHidden,
  onClose,
  onLayout,
  isModal,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useFormScroll();
  const backdropGuard = usePressGuard(onClose);
  useAndroidBack(onClose);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isModal}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.passThrough]}
    >
      {isModal && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={backdropGuard.handlePress}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      <KeyboardSafeView style={styles.passThrough}>
        <View style={[layoutStyles.fill, styles.passThrough]}>
          <Deferred>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={ANIMATION}
              topInset={insets.top + spacing.xl}
              enablePanDownToClose
              // The over-drag padding would show as an empty band when a field gets focus.
              enableOverDrag={false}
              overDragResistanceFactor={0}
              enableContentPanningGesture={false}
              handleComponent={SheetHandle}
              backgroundComponent={SheetBackground}
              onClose={onClose}
            >
              <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
                <View
                  onLayout={onLayout}
                  style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
                >
                  {!isTitleHidden && (
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                  )}
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </Deferred>
        </View>
      </KeyboardSafeView>
    </View>
  );
}

/** Open while it is rendered. Its children render in `OverlayHost`, outside the screen's contexts. */
export function Sheet({ isModal = true, ...props }: SheetProps): null {
  const id = useId();
  const navigation = use(NavigationContext);
  // A link or notification can cover the screen, whose sheet would otherwise stay on top.
  useEffect(() => navigation?.addListener('blur', () => props.onClose()));
  // Runs before the content mounts, so it leaves an `autoFocus` field of the sheet focused.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // A layout effect updates the host before the event ends; any later, a controlled input drops characters.
  useLayoutEffect(() =>
    setSheet(id, { isModal, content: <SheetFrame {...props} isModal={isModal} /> }),
  );
  useLayoutEffect(() => () => removeSheet(id), [id]);
  return null;
}

const useStyles = defineStyles((colors) => ({
  passThrough: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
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
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
