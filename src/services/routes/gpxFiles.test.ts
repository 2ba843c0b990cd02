import { parseGpx } from '@/domain/gpx/parseGpx';
import { createGpxBytes, createTrackXml } from '@test/factories/gpx';
import { createNewRoute, createWaypoint } from '@test/factories/routes';
import { openTestServices } from '@test/openTestServices';

it('rejects an oversized file without reading it', async () => {
  const { services, fakes } = await openTestServices();
  const file = {
    ...fakes.filePicker.setNextFile('large.gpx', ''),
    sizeBytes: 21 * 1024 ** 2,
    readBytes: jest.fn(),
  };

  await expect(services.routes.previewGpxFile(file)).rejects.toThrow('File is larger than 20 MB');

  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  ['a valid', createGpxBytes(createTrackXml())],
  ['an invalid', 'Shopping list'],
])('releases the temporary copy of %s file', async (_, content) => {
  const { services, fakes } = await openTestServices();
  const file = { ...fakes.filePicker.setNextFile('route.gpx', content), release: jest.fn() };

  await Promise.allSettled([services.routes.previewGpxFile(file)]);

  expect(file.release).toHaveBeenCalledTimes(1);
});

it('reports the steps of a preview in order', async () => {
  const { services, fakes } = await openTestServices();
  const file = fakes.filePicker.setNextFile('route.gpx', createGpxBytes(createTrackXml()));
  const steps: string[] = [];

  await services.routes.previewGpxFile(file, (step) => steps.push(step));

  expect(steps).toEqual(['opening', 'parsing', 'measuring']);
});

it('shares a file that imports as the same route', async () => {
  const { services, fakes } = await openTestServices();
  const values = createNewRoute({ name: 'Up & <down> 🏃', waypoints: [createWaypoint({ note: 'Tap' })] });

  await services.routes.exportRoute(await services.routes.createRoute(values));

  const [{ name: fileName, bytes }] = fakes.shareSheet.sharedFiles;
  expect(fileName).toBe('Up & down 🏃.gpx');
  expect(parseGpx(bytes)).toMatchObject({
    name: values.name,
    points: values.points,
    waypoints: values.waypoints,
  });
});
