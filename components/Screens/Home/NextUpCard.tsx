import {useNavigation} from '@react-navigation/native';
import type {CountdownInfo} from '../../../lib/Domain/counter';
import {CounterCard, MAX_AVATAR_COUNT} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useMembers} from '../../Hooks/useMembers';
import {useCountdownNow} from '../../Hooks/useNow';

interface Props {
  countdown: CountdownInfo;
}

export function NextUpCard({countdown}: Props) {
  const navigation = useNavigation();
  const locale = useLocale();
  const nowMs = useCountdownNow(countdown);
  const members = useMembers(countdown.id, MAX_AVATAR_COUNT) ?? [];
  return (
    <CounterCard
      settings={countdown}
      nowMs={nowMs}
      locale={locale}
      overline="Next up"
      members={
        members.length > 1
          ? members.map(({deviceId, displayName}) => ({
              id: deviceId,
              name: displayName,
            }))
          : []
      }
      memberCount={countdown.memberCount}
      onPress={() => navigation.navigate('Counter', {counterId: countdown.id})}
    />
  );
}
