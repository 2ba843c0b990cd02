import { fireEvent, screen } from '@testing-library/react-native';
import { insertRun } from '@/database/repositories/runs';
import type { Trace } from '@/domain/recording/types';
import { createRun, createTrace } from '../factories/runs';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { createNorthPath } from '../renderRun';
import { fillField, pressButton } from '../userActions';
import { waitUntil } from '../waitUntil';

/** Opens a run of 1.5 km at 5:33 per km. */
async function renderSavedRun({
  hr,
  trace = createTrace(createNorthPath(1500), { hr }),
}: { hr?: number; trace?: Trace } = {}) {
  const { services, fakes } = await openTestServices();
  const run = createRun({ distanceM: 1500, movingTimeS: 500, avgHr: hr ?? null });
  await insertRun(services.database.queries, run, trace);
  await renderApp(services, `/runs/${run.id}`);
  await screen.findByLabelText('8:20 elapsed');
  return { services, fakes };
}

it('names the last, shorter split by its length', async () => {
  await renderSavedRun();

  expect(screen.getByText('0.50')).toBeVisible();
});

it('charts pace and heart rate', async () => {
  await renderSavedRun({ hr: 150 });

  expect(screen.getByText('avg 5:33 /km')).toBeVisible();
  expect(screen.getByText('avg 150 bpm')).toBeVisible();
});

it('omits the heart-rate chart of a run without heart rate', async () => {
  await renderSavedRun();

  expect(screen.queryByLabelText('Heart rate chart')).toBeNull();
});

it('moves one cursor over both charts and the map', async () => {
  const { fakes } = await renderSavedRun({ hr: 150 });

  await fireEvent(screen.getByLabelText('Pace chart'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText(/km · 150 bpm/)).toBeVisible();
  expect(fakes.mapView.markers.map((marker) => marker.kind)).toContain('cursor');
});

it('explains a run without a GPS track', async () => {
  await renderSavedRun({ trace: [] });

  expect(screen.getByText('No GPS track')).toBeVisible();
});

it('exports a GPX file', async () => {
  const { fakes } = await renderSavedRun();

  await pressButton('Export GPX');

  await waitUntil(() => fakes.shareSheet.sharedFiles.length > 0);
  expect(fakes.shareSheet.sharedFiles[0].name).toBe('Run 2027-03-09.gpx');
});

it('saves the run as a route and opens it', async () => {
  await renderSavedRun();

  await pressButton('Save as route');
  await fillField('Route name', 'Canal path');
  await pressButton('Save route');

  expect(await screen.findByRole('heading', { name: 'Canal path' })).toBeVisible();
});

it('deletes the run after confirmation', async () => {
  const { services } = await renderSavedRun();

  await pressButton('Delete run');
  await pressButton('Delete');

  await screen.findByText('Run deleted');
  expect(await services.run.listRuns()).toEqual([]);
});

it('explains a link to a deleted run', async () => {
  const { services } = await openTestServices();

  await renderApp(services, '/runs/unknown');

  expect(await screen.findByText('Run not found')).toBeVisible();
});
