import { useDeferredValue, useState, type ReactElement } from 'react';
import { HistorySection } from '../components/history/HistorySection';
import { OwnProfileHeader } from '../components/profile/OwnProfileHeader';
import { OwnRanksSection } from '../components/profile/OwnRanksSection';
import { OwnRecordsSection } from '../components/profile/OwnRecordsSection';
import { SectionChips } from '../components/profile/SectionChips';
import { Screen } from '../components/ui';

const SECTIONS = ['Ranks', 'Records', 'History'] as const;

export default function ProfileScreen(): ReactElement {
  const [selectedSection, setSelectedSection] = useState<(typeof SECTIONS)[number]>('Ranks');
  // The chip responds to a tap before the section's list is built.
  const section = useDeferredValue(selectedSection);
  const header = (
    <>
      <OwnProfileHeader />
      <SectionChips sections={SECTIONS} value={selectedSection} onChange={setSelectedSection} />
    </>
  );
  return (
    <Screen header={header} isScrollable={section === 'Ranks'}>
      {section === 'Ranks' && <OwnRanksSection />}
      {section === 'Records' && <OwnRecordsSection />}
      {section === 'History' && <HistorySection />}
    </Screen>
  );
}
