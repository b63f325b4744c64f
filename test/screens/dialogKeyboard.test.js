import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { SPACING } from '../../src/theme';
import { launchApp, pressButton, typeText } from '../support/renderApp';

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(eventName, height) {
  for (const [name, listener] of KeyboardEvents.addListener.mock.calls) {
    if (name === eventName) act(() => listener({ height }));
  }
}

const expectReservedHeight = (height) =>
  expect(screen.getByTestId('modal-wrapper')).toHaveStyle({ paddingBottom: SPACING.lg + height });

describe('a dialog opened from a text field', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('New Meet');
    typeText('Name', 'Winter Classic');
    KeyboardEvents.addListener.mockClear();
    jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressButton('Back');
  });

  test('closes the keyboard', () => {
    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  });

  test('moves above a keyboard that opens later', () => {
    emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT);
    expectReservedHeight(KEYBOARD_HEIGHT);
  });

  test('does not move when the keyboard hides', () => {
    emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT);
    emitKeyboardEvent('keyboardWillHide', 0);
    emitKeyboardEvent('keyboardDidHide', 0);
    expectReservedHeight(KEYBOARD_HEIGHT);
  });
});
