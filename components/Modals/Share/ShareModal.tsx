import type {ScreenProps} from '../../../types/navigation';

type Props = ScreenProps<'Share'>;

export function ShareModal(_props: Props) {
  return null;
}
