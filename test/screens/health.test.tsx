import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { deviceFiles } from '@/services/files/deviceFiles';
import { buildMedicineWrite } from '../support/care';
import { buildMeasurementWrite } from '../support/health';
import { buildPetWrite, buildRecordWrite } from '../support/writes';
import { enterText, pressLabel, renderApp } from './support/renderApp';

const pet = buildPetWrite({ name: '<b>Mi & so</b>', neutered: true });
const writes = [
  pet,
  buildMeasurementWrite(pet.row, '2026-01-01', 0.096),
  buildMeasurementWrite(pet.row, '2026-01-02', 0.104),
  buildRecordWrite(pet.row, { typeId: BUILT_IN_TYPE_IDS.heartRate, value: 180 }),
  buildMedicineWrite(pet.row),
];
const shareFile = jest.spyOn(deviceFiles, 'shareFile').mockResolvedValue();

beforeEach(() => shareFile.mockClear());

test('a touch on the weight chart shows the nearest value', async () => {
  await renderApp(`pets/${pet.row}/weight`, { writes });
  fireEvent(await screen.findByLabelText('Weight chart'), 'responderGrant', {
    nativeEvent: { locationX: 50, locationY: 80 },
  });
  expect(screen.getByTestId('chart-value')).toHaveTextContent(/^96 g/);
});

test('a saved measurement becomes the chart’s latest value', async () => {
  await renderApp(`pets/${pet.row}/weight`, { writes });
  await screen.findByLabelText('Weight chart');
  await pressLabel('Add measurement');
  await enterText('Weight', '120');
  await pressLabel('Save');
  await waitFor(() => expect(screen.getByTestId('chart-value')).toHaveTextContent(/^120 g/));
});

test('the litter sheet asks for at least one weight', async () => {
  await renderApp('litter', { writes });
  await pressLabel('Weigh pets');
  await pressLabel('Save');
  expect(await screen.findByText('Enter at least one weight.')).toBeOnTheScreen();
});

test('the breed list works from the stored catalogue', async () => {
  const beagle = { species: 'dog', breed: 'Beagle', variety: '', sex: 'any', minKg: null, maxKg: 13.6 };
  await renderApp('breed-weights', { catalogs: { 'weight-refs': [beagle] } });
  expect(await screen.findByText('up to 13.6 kg')).toBeOnTheScreen();
});

test('the vet’s range marks a reading', async () => {
  await renderApp(`pets/${pet.row}/vitals?typeId=${BUILT_IN_TYPE_IDS.heartRate}`, { writes });
  await pressLabel('Use your vet’s range');
  await enterText('Highest', '170');
  await pressLabel('Save');
  expect(await screen.findByText('Above range')).toBeOnTheScreen();
});

test('the tap counter starts with the first tap', async () => {
  await renderApp(`pets/${pet.row}/vitals`, { writes });
  await pressLabel('Count heartbeats');
  await pressLabel('Count a heartbeat');
  expect(screen.getByText('Keep tapping.')).toBeOnTheScreen();
});

test.each(['ID card', 'Daily card', 'Sterilization certificate', 'Lost poster', 'Sitter sheet'])(
  '%s goes to the share sheet as a file URI',
  async (kind) => {
    await renderApp(`pets/${pet.row}/cards`, { writes });
    await pressLabel(kind);
    await pressLabel('Share image');
    expect(shareFile).toHaveBeenCalledWith('file:///cache/card.png', {
      fileName: `<b>Mi & so</b> ${kind}.png`,
      mimeType: 'image/png',
    });
  },
);

test('a failed card export is reported', async () => {
  shareFile.mockRejectedValueOnce(new Error('no space left'));
  await renderApp(`pets/${pet.row}/cards`, { writes });
  await pressLabel('Share image');
  expect(await screen.findByText('Couldn’t make the image. Try again.')).toBeOnTheScreen();
});

async function createReport() {
  await renderApp(`pets/${pet.row}/cards`, { writes });
  await pressLabel(/^Vet report/);
  await waitFor(() => expect(screen.getByLabelText('Create PDF')).toBeEnabled());
  await pressLabel('Create PDF');
}

test('the vet report goes to the share sheet as a PDF', async () => {
  await createReport();
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      'file:///cache/report.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
});

test('a failed print is reported in the report’s sheet', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('no space left'));
  await createReport();
  expect(await screen.findByText('Couldn’t make the PDF. Try again.')).toBeOnTheScreen();
});
