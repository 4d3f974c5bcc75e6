import type {CountdownInfo} from '../../../../lib/Domain/counter';
import type {Role} from '../../../../lib/Domain/documents';

interface Props {
  counter: CountdownInfo;
  role: Role;
}

export function CountdownDetails(_props: Props) {
  return null;
}
