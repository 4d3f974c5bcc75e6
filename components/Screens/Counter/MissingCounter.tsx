import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, LoadingState, StackScreen} from '../../Controls';
import {useIsCounterRemoved, useIsOffline} from '../../Hooks/storeHooks';

interface Props {
  counterId: string;
}

const REMOVED_CONTENT = {
  icon: faTrashCan,
  title: 'Counter removed',
  message: "Its owner deleted it, or you're no longer a member.",
};

const OFFLINE_CONTENT = {
  icon: faCloud,
  title: "You're offline",
  message: "This counter isn't on your phone yet. It opens once you reconnect.",
};

/** The screen of a counter that this phone has no copy of. */
export function MissingCounter({counterId}: Props) {
  const navigation = useNavigation();
  const isRemoved = useIsCounterRemoved(counterId);
  const isOffline = useIsOffline();
  const content = isRemoved ? REMOVED_CONTENT : OFFLINE_CONTENT;
  return (
    <StackScreen onBack={navigation.goBack}>
      {isRemoved || isOffline ? (
        <EmptyState {...content} colour="slate" style={styles.state}>
          <Button
            label="Back to counters"
            onPress={() =>
              navigation.navigate('Tabs', {screen: 'Counters'}, {pop: true})
            }
          />
        </EmptyState>
      ) : (
        <LoadingState label="Opening the counter…" />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, paddingBottom: 96},
});
