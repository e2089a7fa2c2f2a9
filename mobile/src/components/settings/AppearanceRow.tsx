import type { ReactElement } from 'react';
import { useState } from 'react';
import {
  saveAppearance,
  useAppearanceStore,
  type AppearanceSetting,
} from '../../stores/settings/appearanceStore';
import { ActionSheet, ListRow } from '../ui';

const OPTIONS = {
  dark: { title: 'Dark', icon: 'dark-mode' },
  light: { title: 'Light', icon: 'light-mode' },
  system: { title: 'Follow the system', icon: 'brightness-auto' },
} as const;

export function AppearanceRow(): ReactElement {
  const { appearance } = useAppearanceStore();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="palette"
        title="Theme"
        value={OPTIONS[appearance].title}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title="Theme"
          actions={(Object.keys(OPTIONS) as AppearanceSetting[]).map((option) => ({
            ...OPTIONS[option],
            isSelected: option === appearance,
            onPress: () => saveAppearance(option),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
