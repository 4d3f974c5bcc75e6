import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, ScreenBody, ScreenFrame} from '../Controls';

interface Props {
  onRestart(): void;
}

export function CrashScreen({onRestart}: Props) {
  return (
    <ScreenFrame>
      <ScreenBody contentStyle={styles.content}>
        <EmptyState
          icon={faTriangleExclamation}
          isDestructive
          title="Something went wrong"
          message="Your counters and unsent taps are safe. The error report holds no names and nothing you typed.">
          <Button label="Restart Countalong" onPress={onRestart} />
        </EmptyState>
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});
