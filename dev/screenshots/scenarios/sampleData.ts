import {createSampleCounters} from '../../seed/sampleCounters';
import type {Scenarios} from '../scenario';

export default {
  async home(openPhone) {
    const {sam} = await createSampleCounters();
    const phone = await openPhone({device: sam});
    await phone.page.getByText('Settings').waitFor();
    await phone.capture('home');
    await phone.control(({connectivity}) => connectivity.setConnected(false));
    await phone.capture('home-offline');
  },
} satisfies Scenarios;
