import {NavigationBar} from './NavigationBar';
import {NavigationBarButton, type BarAction} from './NavigationBarButton';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

interface Props extends ScreenBodyProps {
  title?: string;
  leftAction?: BarAction;
  rightAction?: BarAction;
}

export function ModalScreen({
  title,
  leftAction,
  rightAction,
  ...bodyProps
}: Props) {
  return (
    <ScreenFrame>
      <NavigationBar
        title={title}
        left={leftAction && <NavigationBarButton {...leftAction} />}
        right={rightAction && <NavigationBarButton {...rightAction} isStrong />}
      />
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}
