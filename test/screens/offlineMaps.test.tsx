import { act, screen } from '@testing-library/react-native';
import { encodeExtract } from '../../scripts/osm/encodeExtract';
import { createPoints } from '../factories/geo';
import { importTestMap } from '../factories/maps';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const LINES = [
  {
    points: createPoints([
      [0, 0],
      [0, 100],
    ]),
    tags: { highway: 'path' },
  },
];

async function renderWithFile(content: string | Uint8Array) {
  const { services, fakes } = await openTestServices();
  const file = fakes.filePicker.setNextFile('riverton.osm.pbf', content);
  await renderApp(services, '/offline-maps');
  return file;
}

describe('Offline maps', () => {
  it('lists an imported map', async () => {
    await renderWithFile(encodeExtract(LINES));

    await pressButton('Import a map');

    expect(await screen.findByText('Riverton')).toBeOnTheScreen();
    expect(screen.getByText('1 map · 1 KB')).toBeOnTheScreen();
  });

  it('explains a file in the wrong format', async () => {
    await renderWithFile('<osm></osm>');

    await pressButton('Import a map');

    expect(await screen.findByText(/Choose the PBF format/)).toBeOnTheScreen();
    expect(screen.getByText('No maps yet')).toBeOnTheScreen();
  });

  it('cancels a running import', async () => {
    const file = await renderWithFile(encodeExtract(LINES));
    const { readBytes } = file;
    let resumeReading = () => {};
    const pause = new Promise<void>((resolve) => (resumeReading = resolve));
    file.readBytes = (range) => pause.then(() => readBytes(range));
    await pressButton('Import a map');

    await pressButton('Cancel');
    await act(resumeReading);

    expect(await screen.findByRole('button', { name: 'Import a map' })).toBeOnTheScreen();
    expect(screen.getByText('No maps yet')).toBeOnTheScreen();
  });

  it('deletes a map after confirmation', async () => {
    const { services } = await openTestServices();
    await importTestMap(services, LINES);
    await renderApp(services, '/offline-maps');

    await pressButton('Delete Testville');
    await pressButton('Delete');

    expect(await screen.findByText('No maps yet')).toBeOnTheScreen();
  });
});
