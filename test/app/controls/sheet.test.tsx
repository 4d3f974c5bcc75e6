import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, BackHandler, Keyboard, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  Button,
  PortalHost,
  Sheet,
  TextField,
} from '../../../components/Controls';

function NoteScreen() {
  const [isVisible, setIsVisible] = useState(false);
  const [note, setNote] = useState('');
  return (
    <>
      <Button label="Add a note" onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        title="Note"
        onClose={() => setIsVisible(false)}>
        <TextField
          label="Text"
          value={note}
          onChangeText={setNote}
          maxCodePoints={3}
        />
      </Sheet>
    </>
  );
}

function openSheet() {
  render(
    <GestureHandlerRootView>
      <PortalHost>
        <NoteScreen />
      </PortalHost>
    </GestureHandlerRootView>,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Add a note'}));
}

function pressBackdrop() {
  fireEvent.press(
    screen.getByTestId('sheet-backdrop', {includeHiddenElements: true}),
  );
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen from screen readers while it is open', () => {
  openSheet();
  expect(screen.queryByRole('button', {name: 'Add a note'})).toBeNull();
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  expect(screen.getByRole('button', {name: 'Add a note'})).toBeOnTheScreen();
});

test('announces its title when it opens', () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  openSheet();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Note',
  );
});

test('closes on a backdrop press', () => {
  openSheet();
  pressBackdrop();
  expect(screen.queryByText('Note')).toBeNull();
});

test('stays open on a backdrop press that hides the keyboard', () => {
  openSheet();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  pressBackdrop();
  expect(screen.getByText('Note')).toBeOnTheScreen();
});

test("consumes Android's back button to close", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  openSheet();
  const handleBack = addListener.mock.lastCall![1] as () => boolean;

  act(() => {
    expect(handleBack()).toBe(true);
  });
  expect(screen.queryByText('Note')).toBeNull();
});

test('counts the code points of a field whose state lives on the screen', () => {
  openSheet();
  fireEvent.changeText(screen.getByLabelText('Text'), ' a🎉 ');
  expect(screen.getByText('2/3')).toBeOnTheScreen();
});
