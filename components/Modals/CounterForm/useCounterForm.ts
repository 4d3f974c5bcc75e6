import {useState} from 'react';
import {createUuid} from '../../../lib/Domain/random';
import {listReminderTimes} from '../../../lib/Domain/reminders';
import {
  createDraft,
  fillDraft,
  hasDraftChanged,
  listDraftReminders,
  pickLeastUsedColour,
  type CounterDraft,
} from '../../../lib/Helpers/counterDraftHelper';
import {
  validateDraft,
  type DraftErrors,
} from '../../../lib/Helpers/draftValidationHelper';
import type {AppContext} from '../../../lib/Services/appContext';
import {
  saveCounterChanges,
  saveNewCounter,
} from '../../../lib/Services/counterFormService';
import type {RootStackParamList} from '../../../types/navigation';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useNow} from '../../Hooks/useNow';

type FormParams = NonNullable<RootStackParamList['CounterForm']>;

/** Props of the parts of the form. */
export interface DraftFieldProps {
  draft: CounterDraft;
  errors: DraftErrors;
  onChange(changes: Partial<CounterDraft>): void;
}

/** Reads the stores once, so that a change from another phone does not overwrite what is being typed. */
function loadInitialState({stores, ticker}: AppContext, params: FormParams) {
  const {entries} = stores.counters.list.getState();
  const colour = pickLeastUsedColour(
    entries.map(({counter}) => counter.colour),
  );
  const {timeZone} = stores.system.getState().locale;
  const blank = createDraft({...params, colour}, ticker.getNowMs(), timeZone);
  const {counterId} = params;
  const view = counterId && stores.counters.getViewStore(counterId).getState();
  if (!view) {
    return {storedCounter: null, initialDraft: blank};
  }
  const initialDraft: CounterDraft = {
    ...fillDraft(blank, view.counter),
    groupId: view.membership.groupId,
    reminders: listReminderTimes(
      stores.account.getState().reminders,
      counterId,
    ),
  };
  return {storedCounter: view.counter, initialDraft};
}

/** Until the first Save, hides the errors of fields that may be half typed. */
function pickEarlyErrors(draft: CounterDraft, errors: DraftErrors) {
  const {name, date, startAt} = errors;
  return {name: draft.name.trim() === '' ? undefined : name, date, startAt};
}

export function useCounterForm(params: FormParams) {
  const context = useAppContext();
  const locale = useLocale();
  const nowMs = useNow();
  const [{storedCounter, initialDraft}] = useState(() =>
    loadInitialState(context, params),
  );
  const [draft, setDraft] = useState({
    ...initialDraft,
    date: params.date ?? initialDraft.date,
  });
  // A retry after a lost response reuses its ID. A stored counter cannot change type, so each type has one.
  const [newCounterIds] = useState(() => ({
    up_down: createUuid(),
    countdown: createUuid(),
    days_since: createUuid(),
  }));
  const counterId = storedCounter?.id ?? newCounterIds[draft.type];
  const [status, setStatus] = useState<
    'editing' | 'failed' | 'saving' | 'saved'
  >('editing');
  const {settings, errors} = validateDraft(draft, {
    previous: storedCounter,
    nowMs,
    locale,
  });

  /** Resolves to the errors that prevented saving. */
  async function saveDraft(): Promise<DraftErrors> {
    if (Object.keys(errors).length > 0) {
      setStatus('failed');
      return errors;
    }
    setStatus('saving');
    const reminders = listDraftReminders(draft);
    const values = {settings, groupId: draft.groupId, reminders};
    const isSaved = storedCounter
      ? await saveCounterChanges(
          context,
          counterId,
          {...initialDraft, settings: storedCounter},
          values,
        )
      : await saveNewCounter(context, counterId, values);
    setStatus(isSaved ? 'saved' : 'failed');
    return {};
  }

  const fieldProps: DraftFieldProps = {
    draft,
    errors: status === 'editing' ? pickEarlyErrors(draft, errors) : errors,
    onChange: changes => setDraft(current => ({...current, ...changes})),
  };
  return {
    counterId,
    storedCounter,
    settings,
    fieldProps,
    status,
    hasUnsavedChanges:
      status !== 'saved' && hasDraftChanged(initialDraft, draft),
    saveDraft,
  };
}
