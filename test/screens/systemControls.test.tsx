import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressLabel, renderApp } from './support/renderApp';

async function openPetSheet() {
  await renderApp('');
  await pressLabel('Add pet');
  await screen.findByLabelText('Name');
}

async function pickDate(date: Date) {
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onValueChange({}, date));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await pressLabel('Done');
  }
}

test("a date chosen in the system's picker fills its field", async () => {
  await openPetSheet();
  await pressLabel('Birth date');
  await pickDate(new Date(2020, 2, 14, 12));
  expect(await screen.findByText('14 Mar 2020')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet', async () => {
    await openPetSheet();
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
}
