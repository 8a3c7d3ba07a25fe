import { act, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { pressLabel, renderApp } from './support/renderApp';

test('an invite scanned while offline stays in the form', async () => {
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([{ status: 'granted', granted: true }, jest.fn(), jest.fn()]);
  await renderApp('join');
  await pressLabel('Scan an invite');
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  await act(async () => camera.props.onBarcodeScanned({ data: 'http://127.0.0.1/app/join?code=ACDEFGHJ' }));
  expect(await screen.findByDisplayValue('ACDEFGHJ')).toBeOnTheScreen();
});
