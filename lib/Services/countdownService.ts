import {
  buildCalendarFile,
  CALENDAR_FILE_MIME_TYPE,
} from '../Domain/calendarFile';
import type {CountdownInfo} from '../Domain/counter';
import {createFileName} from '../Helpers/fileNameHelper';
import type {CountdownUnit} from '../Stores/preferenceStore';
import {runServerAction} from './actionService';
import type {AppContext} from './appContext';
import {runWithFailureToast, showDialog} from './overlayService';

export function setCountdownUnit(
  {stores}: AppContext,
  counterId: string,
  unit: CountdownUnit,
): void {
  stores.preferences.setState(({countdownUnits}) => ({
    countdownUnits: {...countdownUnits, [counterId]: unit},
  }));
}

export async function shareCalendarFile(
  context: AppContext,
  counter: CountdownInfo,
): Promise<void> {
  const event = {id: counter.id, name: counter.name, schedule: counter};
  await runWithFailureToast(
    context,
    "Couldn't share the event. Try again.",
    () =>
      context.services.shareSheet.shareFile({
        fileName: createFileName(counter.name, 'ics'),
        mimeType: CALENDAR_FILE_MIME_TYPE,
        content: buildCalendarFile(event, context.ticker.getNowMs()),
      }),
  );
}

/** Asks for confirmation, then turns a passed countdown into a days-since counter. */
export async function convertCountdown(
  context: AppContext,
  counterId: string,
): Promise<void> {
  const isConfirmed = await showDialog(context, {
    icon: 'question',
    title: 'Count the days since?',
    message:
      "It will count up from the day of the event, for every member, and keep its history. It can't become a countdown again.",
    confirmLabel: 'Start counting',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) {
    const {timeZone} = context.stores.system.getState().locale;
    await runServerAction(context, 'convertCountdown', {counterId, timeZone});
  }
}
