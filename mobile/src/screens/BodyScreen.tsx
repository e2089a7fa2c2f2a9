import { useState, type ReactElement } from 'react';
import { MeasurementLog } from '../components/body/MeasurementLog';
import { MetricList } from '../components/body/MetricList';
import { PhotoGallery } from '../components/body/PhotoGallery';
import { Screen, ScreenHeader, SectionChips } from '../components/ui';

const SECTIONS = ['Weight', 'Measurements', 'Photos'] as const;

export function BodyScreen(): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Weight');
  const header = (
    <>
      <ScreenHeader title="Body" subtitle="Only you see this" />
      <SectionChips sections={SECTIONS} value={section} onChange={setSection} />
    </>
  );
  if (section === 'Weight') return <MeasurementLog metric="bodyweight" header={header} />;
  if (section === 'Photos') return <PhotoGallery header={header} />;
  return (
    <Screen header={header}>
      <MetricList />
    </Screen>
  );
}
