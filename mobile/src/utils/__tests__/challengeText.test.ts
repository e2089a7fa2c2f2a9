import type { Challenge } from '@rackmates/core/models/challenges';
import { getChallengeWindow } from '@rackmates/core/rules/challengeLifecycle';
import { describeChallengeStatus } from '../challengeText';

const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles'];
const DATES = { startDate: '2027-01-11', endDate: '2027-01-11' };
const CHALLENGE = {
  status: 'active',
  ...DATES,
  ...getChallengeWindow(DATES, TIME_ZONES, 0),
} as Challenge;

test.each([
  ['2027-01-11T03:00Z', [/^20 h\w* left$/, /^Starts in 5 h/]],
  ['2027-01-12T03:00Z', [/^Result in 5 h/, /^5 h\w* left$/]],
])('at %s, participants nine hours apart each count down their own day', (time, expected) => {
  for (const [index, timeZone] of TIME_ZONES.entries()) {
    expect(describeChallengeStatus(CHALLENGE, timeZone, Date.parse(time))).toMatch(expected[index]);
  }
});
