import fc from 'fast-check';
import {
  buildInviteLink,
  createInviteToken,
  INVITE_TOKEN_PATTERN,
  parseInviteLink,
} from '../../lib/Domain/inviteLink';

const TOKEN = 'k3Vf_9Qa-LmN0pQrStUvWx';
const LINK = buildInviteLink('https://countalong.example', TOKEN);

test.each([
  LINK,
  TOKEN,
  `  ${TOKEN}\n`,
  `“${TOKEN}”.`,
  `Join us: ${LINK}. See you there!`,
  `(${LINK})`,
  `<${LINK}>`,
  `countalong://join#${TOKEN}`,
  `countalong.example/join/#${TOKEN}`,
  `https://countalong.example/join%23${TOKEN}`,
  `https://countalong.example/join?fbclid=abc123#${TOKEN}`,
])('finds the token in %j', text => {
  expect(parseInviteLink(text)).toBe(TOKEN);
});

test.each([
  '',
  'hello',
  LINK.slice(0, -1),
  `${LINK}x`,
  'https://example.com/',
  `two ${TOKEN} words`,
])('finds no token in %j', text => {
  expect(parseInviteLink(text)).toBeNull();
});

test('keeps the token out of the path and query', () => {
  const {pathname, search, hash} = new URL(LINK);

  expect({pathname, search, hash}).toEqual({
    pathname: '/join',
    search: '',
    hash: `#${TOKEN}`,
  });
});

test('creates tokens that end in a letter or digit', () => {
  const tokens = Array.from({length: 500}, createInviteToken);

  expect(tokens.filter(token => !/^[\w-]{21}[A-Za-z0-9]$/.test(token))).toEqual(
    [],
  );
});

test('returns null or a well-formed token for any text', () => {
  const fragments = fc.array(
    fc.oneof(
      fc.string({unit: 'binary', size: 'large'}),
      fc.constantFrom('/join', '#', TOKEN),
    ),
  );
  fc.assert(
    fc.property(fragments, parts => {
      expect(parseInviteLink(parts.join('')) ?? TOKEN).toMatch(
        INVITE_TOKEN_PATTERN,
      );
    }),
    {seed: 1},
  );
});
