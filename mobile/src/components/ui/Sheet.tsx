import { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useFormScroll } from '../../hooks/ui/useFormScroll';
import { useOverlay } from '../../hooks/ui/useOverlay';
import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { defineStyles, layoutStyles, spacing } from '../../theme';
import { KeyboardSafeView, useKeyboardTop } from './KeyboardSafeView';
import { SHEET_HANDLE_HEIGHT, SheetSurface } from './SheetSurface';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** The caller stops rendering the sheet. */
  onClose: () => void;
  /** Off while `onClose` may leave the sheet open with its content's state. */
  canDragToClose?: boolean;
  children: ReactNode;
}

/** Only the handle drags the sheet, so it needs no `BottomSheetScrollView` and its worklets. */
function SheetFrame({ title, onClose, canDragToClose = true, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + spacing.xl;
  const visibleHeight = Math.min(useWindowDimensions().height, useKeyboardTop());
  const scrollViewRef = useFormScroll();
  const backdropGuard = usePressGuard(onClose);
  useAndroidBack(onClose);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.passThrough]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={backdropGuard.handlePress}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardSafeView style={styles.passThrough}>
        <View style={[layoutStyles.fill, styles.passThrough]}>
          <SheetSurface topInset={topInset} enablePanDownToClose={canDragToClose} onClose={onClose}>
            <BottomSheetView>
              <ScrollView
                style={{ maxHeight: visibleHeight - topInset - SHEET_HANDLE_HEIGHT }}
                ref={scrollViewRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: insets.bottom + spacing.lg },
                ]}
              >
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {children}
              </ScrollView>
            </BottomSheetView>
          </SheetSurface>
        </View>
      </KeyboardSafeView>
    </View>
  );
}

/** Open while it is rendered. Its children render in `OverlayHost`, outside the screen's contexts. */
export function Sheet(props: SheetProps): null {
  useOverlay(<SheetFrame {...props} />, props.onClose);
  return null;
}

const useStyles = defineStyles((colors) => ({
  passThrough: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
