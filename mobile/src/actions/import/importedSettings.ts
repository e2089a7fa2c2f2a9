import type { HistoryImport, ImportedSettings } from '@rackmates/core/models/imports';
import { getCurrentUser } from '../../stores/account/authStore';
import { updateProfile } from '../../stores/account/profileUpdates';
import { setRankStandard } from '../account/rankStandard';

type SettingsChange = NonNullable<HistoryImport['settings']>;

function getCurrentSettings(): ImportedSettings {
  const { unit, restDefaultSec, rankStandard = 'default' } = getCurrentUser();
  return { unit, restDefaultSec, rankStandard };
}

export function createSettingsChange({
  unit,
  restDefaultSec,
  rankStandard,
}: ImportedSettings): SettingsChange {
  return { previous: getCurrentSettings(), imported: { unit, restDefaultSec, rankStandard } };
}

export function applySettings({ unit, restDefaultSec, rankStandard }: ImportedSettings): void {
  updateProfile({ unit, restDefaultSec });
  if (rankStandard) setRankStandard(rankStandard);
}

/** A setting that the user has changed since the import stays. */
export function revertSettings({ previous, imported }: SettingsChange): void {
  const current = getCurrentSettings();
  const getValue = <Name extends keyof ImportedSettings>(name: Name): ImportedSettings[Name] =>
    (current[name] === imported[name] ? previous : current)[name];
  applySettings({
    unit: getValue('unit'),
    restDefaultSec: getValue('restDefaultSec'),
    rankStandard: getValue('rankStandard'),
  });
}
