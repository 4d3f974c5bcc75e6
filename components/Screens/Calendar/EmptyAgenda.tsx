import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../../styles';
import {Button, Card, EmptyState} from '../../Controls';

interface Props {
  scope: 'day' | 'month';
  /** The selected date is before today. */
  isPast: boolean;
  onCreate(): void;
}

export function EmptyAgenda({scope, isPast, onCreate}: Props) {
  return (
    <Card style={styles.card}>
      <EmptyState
        isCompact
        title={scope === 'day' ? 'Nothing on this day' : 'Nothing this month'}
        message="Countdowns, milestones and anniversaries show up here.">
        <Button
          label={isPast ? 'Count the days since' : 'Add a countdown'}
          variant="tinted"
          isCompact
          onPress={onCreate}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: SCREEN_MARGIN},
});
