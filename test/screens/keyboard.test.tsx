import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingFrame } from '@/components/keyboard/KeyboardAvoidingFrame';
import { pressLabel, renderApp } from './support/renderApp';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Lays out the topmost frame at the window's height, and returns its bottom padding. */
function measureBottomPadding() {
  const view = screen.UNSAFE_getAllByType(KeyboardAvoidingFrame).at(-1).findByType(View);
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: WINDOW_HEIGHT } } });
  return StyleSheet.flatten(view.props.style).paddingBottom;
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp('');
  await pressLabel('Add pet');
  await screen.findByLabelText('Name');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('a page is padded by the height of the keyboard', async () => {
    await renderApp('sync');
    await screen.findByText('Sync now');
    await emitKeyboardEvent('keyboardDidShow');
    expect(measureBottomPadding()).toBe(KEYBOARD_HEIGHT);
  });

  test('a page has no padding once the keyboard is hidden', async () => {
    await renderApp('sync');
    await screen.findByText('Sync now');
    await emitKeyboardEvent('keyboardDidShow');
    await emitKeyboardEvent('keyboardDidHide');
    expect(measureBottomPadding()).toBe(0);
  });

  test('a sheet is padded for a keyboard that was open before it mounted', async () => {
    await renderApp('');
    await emitKeyboardEvent('keyboardDidShow');
    await pressLabel('Add pet');
    await screen.findByLabelText('Name');
    expect(measureBottomPadding()).toBe(KEYBOARD_HEIGHT);
  });
}
