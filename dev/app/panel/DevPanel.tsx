import { Touchable } from '@rackmates/mobile/src/components/ui';
import { useAuthStore } from '@rackmates/mobile/src/stores/account/authStore';
import { defineStyles, radii, spacing } from '@rackmates/mobile/src/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AccountSection } from './AccountSection';
import { CalendarSection } from './CalendarSection';
import { ClockSection } from './ClockSection';
import { CrewMateSection } from './CrewMateSection';
import { HealthSection } from './HealthSection';
import { NotificationSection } from './NotificationSection';
import { WatchSection } from './WatchSection';

const MAX_APP_WIDTH = 430;
const PANEL_WIDTH = 400;

/** Shows the controls of the stand-ins beside the app, or behind a handle in its margin at phone width. */
export function DevPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isDocked = useWindowDimensions().width >= MAX_APP_WIDTH + PANEL_WIDTH;
  const authStatus = useAuthStore(({ status }) => status);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.page}>
      <View style={styles.app}>{children}</View>
      {authStatus !== 'restoring' && (isDocked || isOpen) && (
        <ScrollView
          role="complementary"
          aria-label="Dev panel"
          style={[styles.panel, !isDocked && styles.overlay]}
          contentContainerStyle={styles.content}
        >
          <AccountSection />
          {authStatus === 'signedIn' && <CrewMateSection />}
          <ClockSection />
          <WatchSection />
          <HealthSection />
          <NotificationSection />
          <CalendarSection />
        </ScrollView>
      )}
      {!isDocked && (
        <Touchable
          aria-label="Dev panel"
          aria-expanded={isOpen}
          isRepeatable
          onPress={() => setIsOpen(!isOpen)}
          style={styles.handle}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: 'black' },
  app: { flex: 1, maxWidth: MAX_APP_WIDTH },
  panel: { maxWidth: PANEL_WIDTH, backgroundColor: 'black' },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '75%' },
  content: { gap: spacing.sm, padding: spacing.lg },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    width: 6,
    height: 44,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.raised,
  },
}));
