import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {SCREEN_MARGIN, useTheme} from '../../../styles';
import {ConnectionBanner} from '../../App/ConnectionBanner';
import {IconButton, LoadingState, TabScreen} from '../../Controls';
import {useCounterEntries, useIsOffline} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {CounterList} from './CounterList';
import {EmptyHome} from './EmptyHome';

export function HomeScreen() {
  const navigation = useNavigation();
  const {colours} = useTheme();
  const {session, counters} = useAppContext().stores;
  const entries = useCounterEntries();
  const isOffline = useIsOffline();
  const status = useStore(session, state => state.status);
  const isKnownEmpty = useStore(
    counters.list,
    state => state.memberCounterIds?.length === 0,
  );
  const isConnecting = status === 'connecting' && !isOffline;
  const isAwaitingCounters =
    status === 'signed_in' && !isOffline && !isKnownEmpty;
  const hasCounters = entries.length > 0;

  function renderBody() {
    if (hasCounters) {
      return <CounterList entries={entries} />;
    }
    return isConnecting || isAwaitingCounters ? (
      <LoadingState label="Getting ready…" />
    ) : (
      <EmptyHome />
    );
  }

  return (
    <TabScreen
      title="Counters"
      isScrollable={!hasCounters}
      banner={<ConnectionBanner style={styles.banner} />}
      actions={
        <>
          {hasCounters && isConnecting && (
            <ActivityIndicator
              aria-label="Connecting"
              color={colours.textSecondary}
            />
          )}
          <IconButton
            icon={faFolderOpen}
            label="Groups"
            onPress={() => navigation.navigate('Groups')}
          />
          <IconButton
            icon={faPlus}
            label="New counter"
            variant="primary"
            onPress={() => navigation.navigate('CounterForm')}
          />
        </>
      }>
      {renderBody()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SCREEN_MARGIN, marginBottom: 8},
});
