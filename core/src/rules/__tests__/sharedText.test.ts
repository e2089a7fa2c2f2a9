import { expect, test } from 'vitest';
import { listCatalogExercises } from '../../catalog/exercises';
import { containsSlur } from '../slurs';
import { findInitial, hasVisibleCharacter } from '../visibleText';

test.each([
  'nigger',
  'N1GGERS',
  'niiiggerrr',
  'nig\u200Bger',
  'ｎｉｇｇａ',
  'big_nigga99',
  'what a faggot',
  'Faggots!',
  'f4gg0t',
  'fag',
  'so retarded',
  'tranny',
  'you kike',
  'DYKE',
  'chinks',
  'BigNigga',
  'TheRetardCrew',
  'faggotcrew',
  'trannies',
  'Paki',
  'wetbacks',
])('%j contains a slur', (text) => {
  expect(containsSlur(text)).toBe(true);
});

test.each([
  'Snatch, clean and jerk',
  'fuck me, that shit was heavy, you bastard',
  'ass to grass',
  'Arnold Schwarzenegger is bigger',
  'a niggle in my knee, no sniggering',
  'Nigel from Nigeria, Niger and Montenegro',
  'Fage yoghurt with Sam Fagan',
  'Kike García, Greg Dyke and Dick van Dyke',
  'a chink in the armour',
  'out for a fag break',
  'flame retardant',
  'Spicy spices from Pakistan, spic and span, gobbledygook and a wet back',
  'BigNigel, VanDyke and McFagan',
  'je suis en retard',
  'Scunthorpe Barbell',
  'F45 in N16',
  'Angga, Tranmere, Pachinko',
  'spasticity and ABO blood groups',
])('%j is allowed', (text) => {
  expect(containsSlur(text)).toBe(false);
});

test('no exercise of the catalogue is taken for a slur', () => {
  expect(
    listCatalogExercises()
      .map(({ name }) => name)
      .filter(containsSlur),
  ).toEqual([]);
});

test.each([
  ['\u200B\u200B', false],
  ['\u3164 \u2800\uFE0F\u202E', false],
  ['\u200B.', true],
  ['💪', true],
  ['李', true],
])('%j has a visible character: %s', (text, expected) => {
  expect(hasVisibleCharacter(text)).toBe(expected);
});

test.each([
  ['🇧🇷 Ana', '🇧🇷'],
  ['🇧🇷🇵🇹', '🇧🇷'],
  ['🏴󠁧󠁢󠁳󠁣󠁴󠁿 Rab', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ['🏋🏽‍♀️ Jo', '🏋🏽‍♀️'],
  ['e\u0301mile', 'E\u0301'],
  ['\u200Bsam', 'S'],
  ['\u200B', undefined],
])('the initial of %j is %j', (name, expected) => {
  expect(findInitial(name)).toBe(expected);
});
