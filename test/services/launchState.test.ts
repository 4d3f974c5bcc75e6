import {SECOND_MS} from '../../lib/Domain/durations';
import {createAppContext} from '../../lib/Services/appService';
import {startSystemSync} from '../../lib/Services/systemService';
import {addTestCleanup} from '../support/cleanup';
import {startHeadlessPhone} from '../support/headlessPhone';

test.each([
  {state: 'foreground', isForeground: true, expectedTickCount: 1},
  {state: 'background', isForeground: false, expectedTickCount: 0},
])(
  'the ticker follows a launch in the $state',
  async ({isForeground, expectedTickCount}) => {
    const phone = await startHeadlessPhone({isOffline: true});
    phone.stopApp();
    phone.lifecycle.setForeground(isForeground);
    const context = createAppContext(phone.services);
    const listener = jest.fn();
    context.ticker.subscribe(SECOND_MS, listener);

    addTestCleanup(startSystemSync(context));

    expect(listener).toHaveBeenCalledTimes(expectedTickCount);
  },
);
