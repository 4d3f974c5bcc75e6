import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import type {ReactNode} from 'react';
import {IconButton} from './IconButton';
import {NavigationBar} from './NavigationBar';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

interface Props extends ScreenBodyProps {
  title?: string;
  onBack(): void;
  actions?: ReactNode;
}

export function StackScreen({title, onBack, actions, ...bodyProps}: Props) {
  return (
    <ScreenFrame>
      <NavigationBar
        title={title}
        left={
          <IconButton
            icon={faChevronLeft}
            label="Back"
            variant="plain"
            onPress={onBack}
          />
        }
        right={actions}
      />
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}
