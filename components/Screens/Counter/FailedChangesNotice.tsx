import {formatCount} from '../../../lib/Helpers/numberHelper';
import {
  discardFailedOperations,
  retryFailedOperations,
} from '../../../lib/Services/operationService';
import {Notice} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useCounterSelection} from '../../Hooks/useCounterSelection';

interface Props {
  counterId: string;
}

export function FailedChangesNotice({counterId}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  const count = useCounterSelection(counterId, view => view?.failedCount ?? 0);
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title="Change not saved"
      message={`Countalong couldn't send ${formatCount(count, 'change', locale)}.`}
      actions={[
        {
          label: 'Retry',
          onPress: () => retryFailedOperations(context, counterId),
        },
        {
          label: 'Discard',
          onPress: () => discardFailedOperations(context, counterId),
        },
      ]}
    />
  );
}
