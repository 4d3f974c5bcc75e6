import type {CountdownInfo} from '../../../../lib/Domain/counter';

interface Props {
  counter: CountdownInfo;
}

export function CountdownHero(_props: Props) {
  return null;
}
