import { createPoints, TEST_ORIGIN } from '@test/factories/geo';
import { createMapFile } from '@test/factories/mapFile';
import type { Fakes } from '@test/fakes';
import { openTestServices } from '@test/openTestServices';
import { BYTES_PER_MB } from '@/utils/units';
import { encodeExtract } from '../../../scripts/osm/encodeExtract';

const POINTS = createPoints([
  [0, 10],
  [0, 100],
  [80, 100],
]);
const EXTRACT = encodeExtract([
  { points: POINTS, tags: { highway: 'path', name: 'River Path' } },
  { points: POINTS, tags: { highway: 'motorway' } },
  { points: POINTS, tags: { building: 'yes' } },
]);

async function countStoredRows({ sqlConnection }: Fakes) {
  const tables = ['offline_maps', 'map_cells', 'map_path_names'];
  const [[rowCount]] = await sqlConnection.execute(
    `SELECT ${tables.map((table) => `(SELECT count(*) FROM ${table})`).join(' + ')}`,
  );
  return rowCount;
}

afterEach(() => jest.restoreAllMocks());

describe('importMap', () => {
  it('stores the walkable ways under the name of the file', async () => {
    const { services } = await openTestServices();

    await services.maps.importMap(createMapFile(EXTRACT, 'riverton-latest.osm.pbf'));

    const [map] = await services.maps.listMaps();
    expect(map).toMatchObject({ name: 'Riverton', wayCount: 1 });
    expect(map.sizeBytes).toBeGreaterThan(POINTS.length * 8);
  });

  it('refuses a file above 50 MB without reading it', async () => {
    const { services } = await openTestServices();
    const readBytes = jest.fn();

    await services.maps.importMap({ ...createMapFile(EXTRACT), sizeBytes: 50 * BYTES_PER_MB + 1, readBytes });

    expect(services.maps.importStore.getState()).toEqual({
      status: 'failed',
      message: 'File is larger than 50 MB. Download a smaller area, such as one city.',
    });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['truncated', EXTRACT.subarray(0, -5), 'damaged or incomplete'],
    ['without paths', encodeExtract([{ points: POINTS, tags: { building: 'yes' } }]), 'No paths or roads'],
  ])('stores nothing of a file that is %s', async (_, bytes, expectedText) => {
    const { services, fakes } = await openTestServices();

    await services.maps.importMap(createMapFile(bytes));

    expect(services.maps.importStore.getState()).toMatchObject({
      message: expect.stringContaining(expectedText),
    });
    expect(await countStoredRows(fakes)).toBe(0);
  });

  it('releases the file after a failure', async () => {
    const { services } = await openTestServices();
    const release = jest.fn();

    await services.maps.importMap({ ...createMapFile(new Uint8Array(9)), release });

    expect(release).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['reading', 0],
    ['storing', 0.9],
  ])('leaves nothing when cancelled while %s', async (_, cancelFraction) => {
    const { services, fakes } = await openTestServices();
    let cancellation: Promise<void> | undefined;
    services.maps.importStore.subscribe((state) => {
      if (state.status === 'importing' && state.fraction > cancelFraction)
        cancellation ??= services.maps.cancelImport();
    });

    await services.maps.importMap(createMapFile(EXTRACT));
    await cancellation;

    expect(services.maps.importStore.getState()).toEqual({ status: 'idle' });
    expect(await countStoredRows(fakes)).toBe(0);
  });

  it('leaves nothing when the disk fills up', async () => {
    const { services, fakes } = await openTestServices();
    jest.spyOn(console, 'warn').mockImplementation();
    fakes.sqlConnection.failurePattern = /insert into "map_path_names"/;

    await services.maps.importMap(createMapFile(EXTRACT));

    expect(services.maps.importStore.getState()).toMatchObject({
      message: expect.stringContaining('free space'),
    });
    expect(await countStoredRows(fakes)).toBe(0);
  });

  it('refuses a second import while one is running', async () => {
    const { services } = await openTestServices();
    const firstImport = services.maps.importMap(createMapFile(EXTRACT));

    await expect(services.maps.importMap(createMapFile(EXTRACT))).rejects.toThrow('still being imported');

    expect(await firstImport).not.toBeNull();
  });

  it('lets other queries run between its writes, and hides its rows from them', async () => {
    const { services } = await openTestServices();
    let coverage: Promise<boolean> | undefined;
    services.maps.importStore.subscribe((state) => {
      if (state.status === 'importing' && state.fraction > 0.9)
        coverage ??= services.maps.hasCoverage(TEST_ORIGIN);
    });

    await services.maps.importMap(createMapFile(EXTRACT));

    expect([await coverage, await services.maps.hasCoverage(TEST_ORIGIN)]).toEqual([false, true]);
  });

  it('removes the rows of an interrupted import at the next launch', async () => {
    const { services, fakes } = await openTestServices();
    jest.spyOn(console, 'warn').mockImplementation();
    fakes.sqlConnection.failurePattern = /(update|delete from) "offline_maps"/;
    await services.maps.importMap(createMapFile(EXTRACT));
    fakes.sqlConnection.failurePattern = null;
    expect(await countStoredRows(fakes)).toBeGreaterThan(0);

    await openTestServices(fakes);

    expect(await countStoredRows(fakes)).toBe(0);
  });
});

describe('deleteMap', () => {
  it('removes the cells and the names of the map', async () => {
    const { services, fakes } = await openTestServices();
    const map = await services.maps.importMap(createMapFile(EXTRACT));

    await services.maps.deleteMap(map!.id);

    expect(await countStoredRows(fakes)).toBe(0);
  });

  it('keeps the ways of an overlapping map', async () => {
    const { services } = await openTestServices();
    const map = await services.maps.importMap(createMapFile(EXTRACT));
    await services.maps.importMap(createMapFile(EXTRACT));

    await services.maps.deleteMap(map!.id);

    expect(await services.maps.hasCoverage(TEST_ORIGIN)).toBe(true);
  });
});
