/** React Native's Jest preset runs as iOS. */
import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {Notice, SegmentedControl} from '../../components/Controls';
import {DAY_MS} from '../../lib/Domain/durations';
import {createCountdown, getRelativeDateTime} from '../support/counterBuilders';
import {
  pressControl,
  renderCounter,
  renderUpDownCounter,
} from '../support/counterScreen';
import {renderApp} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

function waitForAnnouncements(...expectedMessages: string[]) {
  return waitUntil(() =>
    expect(announce.mock.calls).toEqual(
      expectedMessages.map(message => [message, {queue: true}]),
    ),
  );
}

function renderSegments() {
  render(
    <SegmentedControl
      label="Period"
      options={[
        {value: 'day', label: 'Day'},
        {value: 'week', label: 'Week'},
      ]}
      value="day"
      onChange={jest.fn()}
    />,
  );
}

beforeEach(() => announce.mockClear());

test('a tab of the tab bar speaks its role and position', async () => {
  const phone = await renderApp({device: await createTestDevice()});

  expect(
    await phone.screen.findByRole('tab', {name: 'Calendar'}),
  ).toHaveAccessibilityValue({text: 'tab, 2 of 4'});
});

test('a segment speaks its role and position', () => {
  renderSegments();

  expect(screen.getByRole('tab', {name: 'Week'})).toHaveAccessibilityValue({
    text: 'tab, 2 of 2',
  });
});

test('a notice is announced when it appears and when its text changes', async () => {
  render(<Notice title="Not saved" message="1 change" />);
  screen.rerender(<Notice title="Not saved" message="1 change" />);
  screen.rerender(<Notice title="Not saved" message="2 changes" />);

  await waitForAnnouncements('Not saved. 1 change', 'Not saved. 2 changes');
});

test('only the screen in front announces the offline banner', async () => {
  const {phone} = await renderUpDownCounter();

  phone.goOffline();

  await waitForAnnouncements("You're offline. Taps are saved and sent later.");
});

test('a toast is announced', async () => {
  const {phone} = await renderUpDownCounter({max: 0});

  await pressControl(phone, 'Add 1');

  await waitForAnnouncements('Limit reached');
});

test('a countdown announces that its event has passed', async () => {
  const owner = await createTestDevice();
  const counterId = await createCountdown(owner, {
    targetLocalDateTime: getRelativeDateTime({days: 1}),
  });
  const phone = await renderCounter(owner, counterId);

  phone.clock.advanceBy(2 * DAY_MS);
  phone.lifecycle.resumeApp();

  await waitForAnnouncements('Event passed');
});

describe('on Android, where TalkBack reads roles and live regions itself', () => {
  let replacedOs: jest.ReplaceProperty<typeof Platform.OS>;

  beforeEach(() => {
    replacedOs = jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  });

  afterEach(() => replacedOs.restore());

  test('a segment has no value', () => {
    renderSegments();

    expect(
      screen.getByRole('tab', {name: 'Week'}),
    ).not.toHaveAccessibilityValue({text: /tab/});
  });

  test('a notice makes no announcement', () => {
    render(<Notice message="1 change" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
