import {faBorderAll} from '@fortawesome/free-solid-svg-icons/faBorderAll';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faRightToBracket} from '@fortawesome/free-solid-svg-icons/faRightToBracket';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {useNavigation} from '@react-navigation/native';
import {composeMail} from '../../../lib/Services/mailService';
import {openPolicy} from '../../../lib/Services/policyService';
import {ListRow, Section, TabScreen} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {DeleteDataRow} from '../YourData/DeleteDataRow';
import {NotificationSettingsSection} from './NotificationSettingsSection';
import {ProCard} from './ProCard';
import {ProfileCard} from './ProfileCard';

export function SettingsScreen() {
  const context = useAppContext();
  const navigation = useNavigation();
  const {supportEmail} = context.services.config;
  return (
    <TabScreen title="Settings">
      <ProfileCard />
      <ProCard />
      <NotificationSettingsSection />
      <Section title="Automate">
        <ListRow
          icon={faBorderAll}
          label="Widgets and shortcuts"
          onPress={() => navigation.navigate('WidgetHelp')}
        />
        <ListRow
          icon={faKey}
          label="API keys"
          onPress={() => navigation.navigate('ApiKeys')}
        />
      </Section>
      <Section title="Privacy">
        <ListRow
          icon={faMobileScreen}
          label="Use on another phone"
          onPress={() => navigation.navigate('LinkPhone')}
        />
        <ListRow
          icon={faRightToBracket}
          label="Enter a recovery code"
          onPress={() => navigation.navigate('RestoreIdentity')}
        />
        <ListRow
          icon={faShieldHalved}
          label="Your data"
          onPress={() => navigation.navigate('YourData')}
        />
        <DeleteDataRow />
      </Section>
      <Section title="About">
        <ListRow
          icon={faLock}
          label="Privacy policy"
          onPress={() => openPolicy(context, 'privacy')}
        />
        <ListRow
          icon={faFileLines}
          label="Terms"
          onPress={() => openPolicy(context, 'terms')}
        />
        <ListRow
          icon={faEnvelope}
          label="Contact support"
          subtitle={supportEmail}
          onPress={() =>
            composeMail(context, {
              recipient: supportEmail,
              subject: 'Countalong',
            })
          }
        />
      </Section>
    </TabScreen>
  );
}
