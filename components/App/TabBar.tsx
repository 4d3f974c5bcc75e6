import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';

type Props = BottomTabBarProps;

export function TabBar(_props: Props) {
  return null;
}
