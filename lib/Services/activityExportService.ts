import {fetchActivityPage} from '../Apis/activityApi';
import type {CounterInfo} from '../Domain/counter';
import type {ActivityEntry} from '../Domain/documents';
import {formatActivityCsv} from '../Helpers/activityCsvHelper';
import {FILE_FAILURE_MESSAGE} from '../Helpers/failureHelper';
import {createFileName} from '../Helpers/fileNameHelper';
import {formatCount} from '../Helpers/numberHelper';
import {requireSession, runAction} from './actionService';
import type {AppContext} from './appContext';
import {getReadableHistoryStart} from './historyService';
import {dismissToast, runWithFailureToast, showToast} from './overlayService';

export const EXPORT_PAGE_SIZE = 1000;

function showProgress(context: AppContext, entryCount: number): void {
  const {locale} = context.stores.system.getState();
  const progress =
    entryCount > 0
      ? ` ${formatCount(entryCount, 'entry', locale, 'entries')}`
      : '';
  showToast(context, {
    message: `Preparing your file…${progress}`,
    tone: 'info',
  });
}

async function fetchAllEntries(
  context: AppContext,
  counterId: string,
): Promise<ActivityEntry[]> {
  await requireSession(context);
  const entries: ActivityEntry[] = [];
  let page: ActivityEntry[];
  do {
    showProgress(context, entries.length);
    page = await fetchActivityPage(context.database, {
      counterId,
      startAt: getReadableHistoryStart(context),
      pageSize: EXPORT_PAGE_SIZE,
      cursor: entries[entries.length - 1],
    });
    entries.push(...page);
  } while (page.length === EXPORT_PAGE_SIZE);
  return entries;
}

/** Offers the activity that this device may read as a CSV file, newest first. */
export async function exportActivity(
  context: AppContext,
  {id, name}: Pick<CounterInfo, 'id' | 'name'>,
): Promise<void> {
  const result = await runAction(context, () => fetchAllEntries(context, id));
  if (!result.isOk) {
    return;
  }
  dismissToast(context);
  await runWithFailureToast(context, FILE_FAILURE_MESSAGE, () =>
    context.services.shareSheet.shareFile({
      fileName: createFileName(name, 'csv'),
      mimeType: 'text/csv',
      content: formatActivityCsv(result.value),
    }),
  );
}
