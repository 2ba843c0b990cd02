/** Writes a small database and its export to test/fixtures/, through the app's own services. */
import { mkdirSync, writeFileSync } from 'node:fs';
import migrations from '@/database/migrations/statements.json';
import { openServices } from '@/services';
import { EXPORT_HEADER } from '@/services/data/exportFormat';
import { TEST_PROFILE } from '@test/factories/profile';
import { storeSampleData } from '@test/factories/sampleData';
import { createFakes } from '@test/fakes';

const OUTPUT_DIRECTORY = 'test/fixtures';

function writeFixture(fileName: string, bytes: Uint8Array): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, bytes);
  console.log(`${OUTPUT_DIRECTORY}/${fileName}: ${bytes.length} bytes`);
}

async function generateFixtures(): Promise<void> {
  let idCount = 0;
  const fakes = { ...createFakes(), createId: () => `id-${++idCount}` };
  const services = await openServices(fakes);
  await services.settings.createProfile(TEST_PROFILE);
  await storeSampleData(services, fakes);
  await services.data.exportAllData();
  await services.lifecycle.stop();

  // Each name carries its version, so that a new version adds a fixture and keeps the earlier ones.
  writeFixture(`database-v${migrations.length}.sqlite`, await fakes.sqlConnection.exportFile());
  writeFixture(`export-v${EXPORT_HEADER.version}.zip`, fakes.shareSheet.sharedFiles[0].bytes);
}

void generateFixtures();
