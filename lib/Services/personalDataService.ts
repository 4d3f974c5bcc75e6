/** Changes, exports and erases what the server stores about this identity. */
import {fetchDevice} from '../Apis/identityApi';
import type {DataExportPage} from '../Domain/callables';
import {FILE_FAILURE_MESSAGE} from '../Helpers/failureHelper';
import {
  callServer,
  requireSession,
  runAction,
  type ActionResult,
} from './actionService';
import type {AppContext} from './appContext';
import {changeIdentity, endSession} from './localIdentityService';
import {runWithFailureToast, showToast} from './overlayService';

export function saveDisplayName(
  context: AppContext,
  displayName: string,
): Promise<ActionResult<void>> {
  return runAction(context, async () => {
    await callServer(context, 'updateDisplayName', {displayName});
    context.stores.identity.setState({displayName});
  });
}

async function fetchCollections(
  context: AppContext,
): Promise<DataExportPage['collections']> {
  const collections: DataExportPage['collections'] = {};
  let cursor: string | null = null;
  do {
    const page: DataExportPage = await callServer(context, 'exportDeviceData', {
      cursor,
    });
    for (const [name, documents] of Object.entries(page.collections)) {
      (collections[name] ??= []).push(...documents);
    }
    cursor = page.nextCursor;
  } while (cursor);
  return collections;
}

/** Offers every stored document of this identity as one JSON file. */
export async function exportPersonalData(context: AppContext): Promise<void> {
  const result = await runAction(context, () => fetchCollections(context));
  if (!result.isOk) {
    return;
  }
  const exportedAt = new Date(context.services.clock.getNowMs()).toISOString();
  await runWithFailureToast(context, FILE_FAILURE_MESSAGE, () =>
    context.services.shareSheet.shareFile({
      fileName: 'countalong-data.json',
      mimeType: 'application/json',
      content: JSON.stringify({exportedAt, ...result.value}, null, 2),
    }),
  );
}

function isDeviceErased(
  {database}: AppContext,
  deviceId: string,
): Promise<boolean> {
  return fetchDevice(database.firestore, deviceId).then(
    device => device?.deletedAt !== null,
    () => false,
  );
}

async function eraseIdentity(
  context: AppContext,
  deviceId: string,
): Promise<void> {
  try {
    await context.services.callFunction('deleteDeviceData', {});
  } catch (error) {
    // A lost response follows an erasure that did happen; the device document tells.
    if (!(await isDeviceErased(context, deviceId))) {
      throw error;
    }
  }
  await endSession(context, null);
  showToast(context, {message: 'Your data is deleted', tone: 'success'});
}

/** Erases the identity on the server, then everything on this phone. */
export function deletePersonalData(
  context: AppContext,
): Promise<ActionResult<void>> {
  return runAction(context, async () => {
    const deviceId = await requireSession(context);
    await changeIdentity(context, () => eraseIdentity(context, deviceId));
  });
}
