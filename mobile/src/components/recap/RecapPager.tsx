import type { Recap } from '@rackmates/core/statistics/recap';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useCurrentUser } from '../../stores/account/authStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { clampValue } from '../../utils/clampValue';
import { Button, Column, IconButton, Row } from '../ui';
import { buildRecapPages, formatRecapPeriod } from './recapPages';
import { RecapPageView } from './RecapPageView';
import { usePartners } from './usePartners';
import type { SharedPage } from './useRecapSharing';

/** The header, the page indicator, the buttons and the gaps between them. */
const CONTROLS_HEIGHT = sizes.header + spacing.xs + sizes.button + 3 * spacing.md;

interface RecapPagerProps {
  recapId: string;
  recap: Recap;
  onShare: (page: SharedPage) => Promise<void>;
}

export function RecapPager({ recapId, recap, onShare }: RecapPagerProps): ReactElement | null {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { displayName, unit, bodyweightKg, rankStandard } = useCurrentUser();
  const isOngoing = useLocalDate().startsWith(recapId);
  const pages = buildRecapPages(recap, {
    recapId,
    isOngoing,
    unit,
    bodyweightKg,
    rankStandard,
    partners: usePartners(recap),
  });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageIndex = clampValue(selectedIndex, 0, pages.length - 1);
  const page = pages[pageIndex];
  if (!page) return null;
  const sharedPage = { page, pageIndex, byline: `${formatRecapPeriod(recapId)} · ${displayName}` };
  return (
    <Column fill gap="md" style={styles.pager}>
      <Row gap="xs" accessible role="img" aria-label={`Page ${pageIndex + 1} of ${pages.length}`}>
        {pages.map(({ topic }, index) => (
          <View key={topic} style={[styles.segment, index <= pageIndex && styles.visitedSegment]} />
        ))}
      </Row>
      <View aria-live="polite" style={styles.page}>
        <RecapPageView
          {...sharedPage}
          width={frame.width - 2 * spacing.sm}
          height={frame.height - insets.top - insets.bottom - CONTROLS_HEIGHT}
        />
        {/* As in a story viewer, each half turns the page. Screen readers use the buttons. */}
        <Row aria-hidden align="stretch" style={StyleSheet.absoluteFill}>
          {[-1, 1].map((step) => (
            <Pressable
              key={step}
              tabIndex={-1}
              onPress={() => setSelectedIndex(pageIndex + step)}
              style={layoutStyles.fill}
            />
          ))}
        </Row>
      </View>
      <Row gap="sm">
        <IconButton
          icon="chevron-left"
          label="Previous page"
          isRepeatable
          disabled={pageIndex === 0}
          onPress={() => setSelectedIndex(pageIndex - 1)}
        />
        <Button
          label="Share to story"
          icon="ios-share"
          onPress={() => onShare(sharedPage)}
          style={layoutStyles.fill}
        />
        <IconButton
          icon="chevron-right"
          label="Next page"
          isRepeatable
          disabled={pageIndex === pages.length - 1}
          onPress={() => setSelectedIndex(pageIndex + 1)}
        />
      </Row>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  pager: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  visitedSegment: { backgroundColor: colors.accent },
  page: { flex: 1, borderRadius: radii.xl, overflow: 'hidden' },
}));
