import type {ReactNode} from 'react';
import type {BackgroundName, ColourName} from '../../lib/Domain/appearance';
import {HeroHeader} from './HeroHeader';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

interface Props extends ScreenBodyProps {
  colour?: ColourName;
  background?: BackgroundName;
  /** Content of the gradient header. */
  hero: ReactNode;
}

export function HeroScreen({
  colour = 'navy',
  background,
  hero,
  ...bodyProps
}: Props) {
  return (
    <ScreenFrame heroColour={colour}>
      <ScreenBody
        {...bodyProps}
        header={
          <HeroHeader colour={colour} background={background}>
            {hero}
          </HeroHeader>
        }
      />
    </ScreenFrame>
  );
}
