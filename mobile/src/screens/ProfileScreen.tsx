import { memo, useState, type ReactElement } from 'react';
import { HistoryPrefetcher } from '../components/history/HistoryPrefetcher';
import { HistorySection } from '../components/history/HistorySection';
import { OwnProfileHeader } from '../components/profile/OwnProfileHeader';
import { OwnRanksSection } from '../components/profile/OwnRanksSection';
import { OwnRecordsSection } from '../components/profile/OwnRecordsSection';
import { ProgressPrefetcher } from '../components/progress/ProgressPrefetcher';
import { ProgressSection } from '../components/progress/ProgressSection';
import { FirstDownloadState } from '../components/sync/FirstDownloadState';
import { AfterPaint, Screen, SectionChips } from '../components/ui';
import { useAccountDataStatus } from '../hooks/sync/useAccountDataStatus';

const SECTIONS = ['Ranks', 'Progress', 'Records', 'History'] as const;
type Section = (typeof SECTIONS)[number];

const SectionContent = memo(function SectionContent({
  section,
}: {
  section: Section;
}): ReactElement {
  const hasLoaded = useAccountDataStatus() === 'loaded';
  if (section === 'History') return <HistorySection />;
  if (!hasLoaded) return <FirstDownloadState subject="Your ranks and records" />;
  if (section === 'Progress') return <ProgressSection />;
  return section === 'Ranks' ? <OwnRanksSection /> : <OwnRecordsSection />;
});

// Constant elements do not render again when the section changes.
const PROFILE_HEADER = <OwnProfileHeader />;
const PREFETCHERS = (
  <AfterPaint>
    <HistoryPrefetcher />
    <ProgressPrefetcher />
  </AfterPaint>
);

export function ProfileScreen(): ReactElement {
  const [section, setSection] = useState<Section>('Ranks');
  const header = (
    <>
      {PROFILE_HEADER}
      <SectionChips sections={SECTIONS} value={section} onChange={setSection} />
      {PREFETCHERS}
    </>
  );
  return (
    <Screen header={header} isScrollable={section === 'Ranks' || section === 'Progress'}>
      <SectionContent section={section} />
    </Screen>
  );
}
