import {collection, getDocsFromCache} from 'firebase/firestore';
import {MAX_AVATAR_COUNT} from '../../../components/Controls';
import {adminFirestore} from '../../support/admin';
import {createCountdown} from '../../support/counterBuilders';
import {insertMembers} from '../../support/memberBuilders';
import {renderApp} from '../../support/renderApp';
import {createTestDevice} from '../../support/testDevice';

test('Next up downloads only the members whose avatars it shows, and counts the rest', async () => {
  const device = await createTestDevice();
  await insertMembers(adminFirestore, await createCountdown(device), 49);

  const {screen, services} = await renderApp({device});

  await screen.findByText(`+${50 - MAX_AVATAR_COUNT}`, {
    includeHiddenElements: true,
  });
  const downloaded = await getDocsFromCache(
    collection(services.firebase.firestore, 'memberships'),
  );
  expect(downloaded.size).toBe(MAX_AVATAR_COUNT);
});
