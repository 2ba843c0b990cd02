/** Builds the bundled place index. Raise the version in its file name when the format changes. */
import { writeFileSync } from 'node:fs';
import { formatBytes, formatCount } from '@/utils/formatCount';
import { buildPlaceIndex, PLACE_INDEX_PATH } from './buildPlaceIndex';
import { createPlaces } from './createPlaces';
import { loadTowns } from './loadTowns';
import { SECOND_NAMES } from './secondNames';
import { TRAILS } from './trails';

async function generatePlaceIndex(): Promise<void> {
  const towns = loadTowns();
  const file = await buildPlaceIndex(createPlaces(towns, TRAILS, SECOND_NAMES));
  writeFileSync(PLACE_INDEX_PATH, file);
  const counts = `${formatCount(towns.length, 'town')}, ${formatCount(TRAILS.length, 'trail')}`;
  console.log(`${PLACE_INDEX_PATH}: ${counts}, ${formatBytes(file.length)}`);
}

generatePlaceIndex().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
