import {getInitial, matchesQuery} from '../../lib/Helpers/textHelper';

const SCOTTISH_FLAG =
  '\u{1F3F4}\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}';

test.each([
  ['a letter', 'sam', 'S'],
  ['a flag', '🇵🇹🇪🇸 Ana', '🇵🇹'],
  ['a subdivision flag', `${SCOTTISH_FLAG} Isla`, SCOTTISH_FLAG],
  ['a joined emoji', '👩🏽‍🚀 Mia', '👩🏽‍🚀'],
  ['a keycap', '1️⃣ door', '1️⃣'],
  ['a letter with a vowel sign', 'किरण', 'कि'],
])('getInitial returns %s whole', (_description, name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

test.each([
  ['Café visits', 'CAFE', true],
  ['Lisbon trip', ' trip  lis ', true],
  ['Lisbon trip', 'lisbon flight', false],
  ['Lisbon trip', '.*', false],
])('matchesQuery("%s", "%s") is %s', (text, query, expected) => {
  expect(matchesQuery(text, query)).toBe(expected);
});
