import {getBackoffDelayMs} from '../../lib/Domain/backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [250, 500, 1000, 8000, 15_000, 15_000]],
  [1, [500, 1000, 2000, 16_000, 30_000, 30_000]],
])(
  'doubles the delay up to a maximum, with a jitter of %d',
  (jitter, expectedDelays) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);

    expect([0, 1, 2, 5, 6, 2000].map(getBackoffDelayMs)).toEqual(
      expectedDelays,
    );
  },
);
