import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {useCallback} from 'react';
import {getFailureMessage} from '../../../lib/Helpers/failureHelper';
import {formatNumber} from '../../../lib/Helpers/numberHelper';
import {callServer} from '../../../lib/Services/actionService';
import {ListRow, LoadingState, Notice, Section} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useAsyncValue} from '../../Hooks/useAsyncValue';

const ROWS = [
  {field: 'ownedCounterCount', label: 'Counters', icon: faLayerGroup},
  {field: 'joinedCounterCount', label: 'Counters joined', icon: faUserGroup},
  {field: 'changeCount', label: 'Changes', icon: faClockRotateLeft},
  {field: 'groupCount', label: 'Groups', icon: faFolder},
  {field: 'reminderCount', label: 'Reminders', icon: faBell},
  {field: 'apiKeyCount', label: 'API keys', icon: faKey},
] as const;

export function DataSummarySection() {
  const locale = useLocale();
  const context = useAppContext();
  const {result, reloadValue} = useAsyncValue(
    useCallback(() => callServer(context, 'getDataSummary', {}), [context]),
  );

  if (result?.isOk === false) {
    return (
      <Notice
        tone="warning"
        title="Can't show what you made"
        message={getFailureMessage(result.reason)}
        actions={[{label: 'Try again', onPress: reloadValue}]}
      />
    );
  }
  return (
    <Section title="What you made">
      {result ? (
        ROWS.map(({field, label, icon}) => {
          const count = result.value[field];
          const value = count === 0 ? 'None' : formatNumber(count, locale);
          return (
            <ListRow key={field} icon={icon} label={label} value={value} />
          );
        })
      ) : (
        <LoadingState label="Counting…" />
      )}
    </Section>
  );
}
