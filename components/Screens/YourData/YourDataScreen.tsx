import {faCrown} from '@fortawesome/free-solid-svg-icons/faCrown';
import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faFingerprint} from '@fortawesome/free-solid-svg-icons/faFingerprint';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useNavigation} from '@react-navigation/native';
import {useStore} from 'zustand';
import {exportPersonalData} from '../../../lib/Services/personalDataService';
import {
  EmptyState,
  ListRow,
  Section,
  StackScreen,
  TaskRow,
} from '../../Controls';
import {useIsPro} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useBusyTask} from '../../Hooks/useBusyTask';
import {DataSummarySection} from './DataSummarySection';
import {DeleteDataRow} from './DeleteDataRow';

function abbreviateId(deviceId: string): string {
  return `${deviceId.slice(0, 4)}…${deviceId.slice(-3)}`;
}

export function YourDataScreen() {
  const context = useAppContext();
  const navigation = useNavigation();
  const {displayName, deviceId} = useStore(context.stores.identity);
  const isPro = useIsPro();
  const [isExporting, runTask] = useBusyTask();
  return (
    <StackScreen title="Your data" onBack={navigation.goBack}>
      <EmptyState
        icon={faShieldHalved}
        title="This is everything we store"
        message="It travels over an encrypted connection. No contacts, location, e-mail, ads or tracking."
      />
      <Section title="About you">
        <ListRow icon={faUser} label="Name" value={displayName ?? ''} />
        <ListRow
          icon={faFingerprint}
          label="Random ID"
          value={deviceId ? abbreviateId(deviceId) : 'None yet'}
        />
        {isPro && <ListRow icon={faCrown} label="Purchase" value="Pro" />}
      </Section>
      <DataSummarySection />
      <Section footnote="The export is one JSON file. It leaves out your recovery code, API keys and invite links.">
        <TaskRow
          icon={faFileExport}
          label={isExporting ? 'Preparing your file…' : 'Export my data'}
          isBusy={isExporting}
          onPress={() => runTask(() => exportPersonalData(context))}
        />
        <DeleteDataRow />
      </Section>
    </StackScreen>
  );
}
