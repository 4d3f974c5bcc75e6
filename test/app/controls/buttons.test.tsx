import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button, HapticsContext, SwitchRow} from '../../../components/Controls';

test('a button plays a haptic when it is pressed', () => {
  const playHaptic = jest.fn();
  render(
    <HapticsContext value={{playHaptic}}>
      <Button label="Save" onPress={jest.fn()} />
    </HapticsContext>,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  expect(playHaptic).toHaveBeenCalledWith('selection');
});

test.each([{isBusy: true}, {isDisabled: true}])(
  'a button with %j is disabled',
  props => {
    render(<Button label="Save" onPress={jest.fn()} {...props} />);
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  },
);

test('a switch row reports the opposite value', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Updates" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', {name: 'Updates', checked: true}));
  expect(onChange).toHaveBeenCalledWith(false);
});
