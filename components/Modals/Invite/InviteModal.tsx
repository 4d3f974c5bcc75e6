import type {ScreenProps} from '../../../types/navigation';

type Props = ScreenProps<'Invite'>;

export function InviteModal(_props: Props) {
  return null;
}
