import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { createNewRoute } from '../factories/routes';
import { createFakes } from '../fakes';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const EXPORT_BYTES = readFileSync('test/fixtures/export-v1.zip');

async function chooseExport(content: Uint8Array | string, { isOnboarded = true } = {}) {
  const { services, fakes } = await openTestServices(createFakes(), { isOnboarded });
  fakes.filePicker.setNextFile('export.zip', content);
  await renderApp(services, isOnboarded ? '/settings' : '/');
  await pressButton(/^Restore from export/);
  await pressButton('Choose export file');
  return { services, fakes };
}

describe('Export all data', () => {
  it('says what is left out', async () => {
    await renderApp((await openTestServices()).services, '/export');

    expect(await screen.findByText(/Audio and offline maps are left out/)).toBeVisible();
  });

  it('shares one zip file', async () => {
    const { services, fakes } = await openTestServices();
    await renderApp(services, '/export');

    await pressButton('Create export');

    await waitFor(() =>
      expect(fakes.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]),
    );
  });

  it('reports a file that cannot be written', async () => {
    const { services, fakes } = await openTestServices();
    jest.spyOn(fakes.fileStorage, 'writeBytes').mockRejectedValue(new Error('No space left on device'));
    await renderApp(services, '/export');

    await pressButton('Create export');

    expect(await screen.findByText(/Couldn't export your data/)).toBeOnTheScreen();
  });
});

describe('Restore from export', () => {
  it('shows what the file holds', async () => {
    await chooseExport(EXPORT_BYTES);

    expect(await screen.findByLabelText('2 routes')).toBeVisible();
    expect(screen.getByLabelText('1 run')).toBeVisible();
  });

  it('changes nothing when the runner cancels', async () => {
    const { services } = await chooseExport(EXPORT_BYTES);
    await pressButton('Restore this export');

    await pressButton('Cancel');

    expect(await services.routes.listRoutes()).toEqual([]);
  });

  it.each([
    ['Settings', true, 'Replace'],
    ['onboarding', false, 'Restore'],
  ])('leads from %s to the restored routes', async (_, isOnboarded, confirmLabel) => {
    await chooseExport(EXPORT_BYTES, { isOnboarded });

    await pressButton('Restore this export');
    await pressButton(confirmLabel);
    await pressButton('Go to Routes');

    expect(await screen.findByText('River loop')).toBeVisible();
  });

  it('explains a file that is not an export', async () => {
    await chooseExport('Shopping list');

    expect(await screen.findByText("This isn't a Farstride export")).toBeVisible();
  });

  it('offers another attempt after a failure', async () => {
    const { fakes } = await chooseExport(EXPORT_BYTES);
    fakes.sqlConnection.failurePattern = /insert into "runs"/;

    await pressButton('Restore this export');
    await pressButton('Replace');

    expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore this export' })).toBeEnabled();
  });
});

describe('Delete all data', () => {
  it('returns to onboarding', async () => {
    await renderApp((await openTestServices()).services, '/settings');

    await pressButton(/^Delete all data/);
    await pressButton('Delete all');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeVisible();
  });

  it('deletes nothing when the runner cancels', async () => {
    const { services } = await openTestServices();
    await services.routes.createRoute(createNewRoute());
    await renderApp(services, '/settings');

    await pressButton(/^Delete all data/);
    await pressButton('Cancel');

    expect(await services.routes.listRoutes()).toHaveLength(1);
  });
});
