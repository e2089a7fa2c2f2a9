/** Names that have the same current rules: renamed zones, aliases, and zones added since Android 8. */
export const EQUIVALENT_TIME_ZONES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Anchorage', 'US/Alaska'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Chicago', 'US/Central'],
  ['America/Denver', 'America/Ciudad_Juarez', 'US/Mountain'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Los_Angeles', 'US/Pacific'],
  ['America/New_York', 'US/Eastern'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Phoenix', 'US/Arizona'],
  ['America/Punta_Arenas', 'America/Coyhaique'],
  ['Asia/Aqtobe', 'Asia/Qostanay'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Istanbul', 'Asia/Istanbul'],
  ['Europe/Kyiv', 'Europe/Kiev', 'Europe/Uzhgorod', 'Europe/Zaporozhye'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Honolulu', 'US/Hawaii'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

const FIXED_OFFSET_NAME = /^(?:Etc\/)?(?:UTC|GMT([+-]\d{1,2})?)$/i;

export function listEquivalentTimeZones(timeZone: string): string[] {
  const isSameName = (name: string): boolean => name.toLowerCase() === timeZone.toLowerCase();
  return EQUIVALENT_TIME_ZONES.find((names) => names.some(isSameName)) ?? [];
}

/** Returns the offset that the name itself states. Its sign is inverted: `Etc/GMT+5` is UTC−5. */
export function findFixedOffsetHours(timeZone: string): number | undefined {
  const match = FIXED_OFFSET_NAME.exec(timeZone);
  return match ? -Number(match[1] ?? 0) : undefined;
}
