import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormScroll } from '../../hooks/ui/useFormScroll';
import { defineStyles, layoutStyles, spacing } from '../../theme';
import { KeyboardSafeView } from './KeyboardSafeView';

/** What a screen that covers the tabs shows above its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** `false` leaves scrolling and padding to the content, such as a FlashList. */
  isScrollable?: boolean;
  /** The content starts from the top again when this changes. */
  contentKey?: string;
  children?: ReactNode;
}

/** Keeps a screen clear of the status bar, the home indicator and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentKey,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useFormScroll();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const banner = use(ScreenBannerContext);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      <KeyboardSafeView>
        {!isAboveTabBar && banner}
        {header}
        {isScrollable ? (
          <ScrollView
            key={contentKey}
            ref={scrollViewRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layoutStyles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
