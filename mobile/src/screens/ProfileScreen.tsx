import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { HistorySection } from '../components/history/HistorySection';
import { OwnProfileHeader } from '../components/profile/OwnProfileHeader';
import { OwnRanksSection } from '../components/profile/OwnRanksSection';
import { OwnRecordsSection } from '../components/profile/OwnRecordsSection';
import { ProgressSection } from '../components/progress/ProgressSection';
import { FirstDownloadState } from '../components/sync/FirstDownloadState';
import { Screen, SectionChips } from '../components/ui';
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

export function ProfileScreen(): ReactElement {
  const [selectedSection, setSelectedSection] = useState<Section>('Ranks');
  // The tab or chip responds to a tap before the section's modules are evaluated and rendered.
  const section = useDeferredValue<Section | null>(selectedSection, null);
  const header = (
    <>
      <OwnProfileHeader />
      <SectionChips sections={SECTIONS} value={selectedSection} onChange={setSelectedSection} />
    </>
  );
  return (
    <Screen header={header} isScrollable={section === 'Ranks' || section === 'Progress'}>
      {section && <SectionContent section={section} />}
    </Screen>
  );
}
