import type {ScreenProps} from '../../../types/navigation';

type Props = ScreenProps<'FullScreenCountdown'>;

export function FullScreenCountdownModal(_props: Props) {
  return null;
}
