import { Appearance } from 'react-native';
import { create } from 'zustand';
import { getServices } from '../../services/appServices';

const APPEARANCE_KEY = 'appearance';
const APPEARANCES = ['dark', 'light', 'system'] as const;

export type AppearanceSetting = (typeof APPEARANCES)[number];

/** A setting of the device, so that it also applies while signed out. */
export const useAppearanceStore = create<{ appearance: AppearanceSetting }>(() => ({
  appearance: 'dark',
}));

/** The system's own views, such as the keyboard and the share sheet, follow the setting. */
function applyAppearance(appearance: AppearanceSetting): void {
  // react-native-web has no setColorScheme.
  Appearance.setColorScheme?.(appearance === 'system' ? 'auto' : appearance);
  useAppearanceStore.setState({ appearance });
}

export async function restoreAppearance(): Promise<void> {
  const storedValue = await getServices().keyValueStorage.getItem(APPEARANCE_KEY);
  applyAppearance(APPEARANCES.find((appearance) => appearance === storedValue) ?? 'dark');
}

export function saveAppearance(appearance: AppearanceSetting): Promise<void> {
  applyAppearance(appearance);
  return getServices().keyValueStorage.setItem(APPEARANCE_KEY, appearance);
}
