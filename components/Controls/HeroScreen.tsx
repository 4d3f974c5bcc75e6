import type {ReactNode} from 'react';
import {HeroHeader} from './HeroHeader';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

interface Props extends ScreenBodyProps {
  /** Content of the gradient header. */
  hero: ReactNode;
}

export function HeroScreen({hero, ...bodyProps}: Props) {
  return (
    <ScreenFrame heroColour="navy">
      <ScreenBody
        {...bodyProps}
        header={<HeroHeader colour="navy">{hero}</HeroHeader>}
      />
    </ScreenFrame>
  );
}
