import {StyleSheet, View} from 'react-native';
import {hasRole} from '../../../lib/Domain/roles';
import type {CounterEntry} from '../../../lib/Stores/counterStore';
import {SCREEN_MARGIN, SECTION_GAP} from '../../../styles';
import {ConnectionBanner} from '../../App/ConnectionBanner';
import {HeroHeader} from '../../Controls';
import {CountdownDetails} from './Countdown/CountdownDetails';
import {CountdownHero} from './Countdown/CountdownHero';
import {StreakDetails} from './DaysSince/StreakDetails';
import {StreakHero} from './DaysSince/StreakHero';
import {FailedChangesNotice} from './FailedChangesNotice';
import {UpDownDetails} from './UpDown/UpDownDetails';
import {UpDownHero} from './UpDown/UpDownHero';

interface Props {
  entry: CounterEntry;
}

function renderSections({counter, streak, membership: {role}}: CounterEntry) {
  switch (counter.type) {
    case 'up_down':
      return {
        hero: (
          <UpDownHero counter={counter} canEdit={hasRole(role, 'editor')} />
        ),
        details: <UpDownDetails counter={counter} />,
      };
    case 'countdown':
      return {
        hero: <CountdownHero counter={counter} />,
        details: <CountdownDetails counter={counter} role={role} />,
      };
    case 'days_since':
      return {
        hero: <StreakHero counter={counter} streak={streak} />,
        details: (
          <StreakDetails counter={counter} streak={streak} role={role} />
        ),
      };
  }
}

/** Everything above the tabs: the gradient header, notices and the type's cards. */
export function CounterOverview({entry}: Props) {
  const {id, colour, background} = entry.counter;
  const {hero, details} = renderSections(entry);
  return (
    <>
      <HeroHeader colour={colour} background={background}>
        {hero}
      </HeroHeader>
      <View style={styles.cards}>
        <FailedChangesNotice counterId={id} />
        <ConnectionBanner />
        {details}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SECTION_GAP, paddingHorizontal: SCREEN_MARGIN},
});
