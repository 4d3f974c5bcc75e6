import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {IconButton} from './IconButton';
import {NavigationBar} from './NavigationBar';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

interface Props extends ScreenBodyProps {
  title?: string;
  onBack(): void;
}

export function StackScreen({title, onBack, ...bodyProps}: Props) {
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
      />
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}
