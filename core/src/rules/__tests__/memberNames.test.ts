import { expect, test } from 'vitest';
import { buildCrew, buildCrewMember } from '../../../../test/factories/crews';
import { disambiguateMemberNames } from '../memberNames';

const buildMembers = (names: string[]) =>
  names.map((displayName, joinedAt) => buildCrewMember({ displayName, joinedAt }));

test.each([
  { names: ['Sam', 'Maya'], expectedNames: ['Sam', 'Maya'] },
  { names: ['Sam', 'Maya', 'sam', 'Sam'], expectedNames: ['Sam', 'Maya', 'sam (2)', 'Sam (3)'] },
  { names: ['Sam', 'Sam', 'Sam (2)'], expectedNames: ['Sam', 'Sam (3)', 'Sam (2)'] },
])('disambiguateMemberNames shows $names as $expectedNames', ({ names, expectedNames }) => {
  const [crew] = disambiguateMemberNames([buildCrew({ members: buildMembers(names) })]);
  expect(crew.members.map(({ displayName }) => displayName)).toEqual(expectedNames);
});

test('a member of two crews has one name, and a former member with that name is marked', () => {
  const [first, second, former] = buildMembers(['Sam', 'Sam', 'Sam']);
  expect(
    disambiguateMemberNames([
      buildCrew({ members: [second], formerMembers: [first, former] }),
      buildCrew({ members: [first, second] }),
    ]),
  ).toMatchObject([
    {
      members: [{ displayName: 'Sam (2)' }],
      formerMembers: [{ displayName: 'Sam' }, { displayName: 'Sam (left)' }],
    },
    { members: [{ displayName: 'Sam' }, { displayName: 'Sam (2)' }] },
  ]);
});
