import { CATALOG_SCHEMAS } from '@pawmanac/core/catalogs/schemas';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { buildPetWrite } from '../support/writes';
import { enterText, pressLabel, renderApp } from './support/renderApp';

const drug = {
  ...CATALOG_SCHEMAS.drugs.parse({ name: 'Ear drops', species: 'dog', codes: ['VET-001'] }),
  id: '1',
};

function setCameraPermission(permission) {
  jest.mocked(useCameraPermissions).mockReturnValue([permission, jest.fn(), jest.fn()]);
}

test('a scan looks up the raw payload', async () => {
  setCameraPermission({ status: 'granted', granted: true });
  await renderApp('scan', { replies: { 'GET /drugs/VET-001': drug } });
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  await act(async () => camera.props.onBarcodeScanned({ data: 'VET', raw: 'VET-001' }));
  expect(await screen.findByText('Ear drops')).toBeOnTheScreen();
});

test('a permanently denied camera leads to Settings', async () => {
  setCameraPermission({ status: 'denied', granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp('scan');
  await pressLabel('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a dog product found by name warns about a cat', async () => {
  await renderApp('scan', { writes: [buildPetWrite()], catalogs: { drugs: [drug] } });
  await pressLabel('By name');
  await enterText('Name or ingredient', 'ear');
  await pressLabel(/^Ear drops/);
  expect(await screen.findByText(/Not labelled for cats/)).toBeOnTheScreen();
});
