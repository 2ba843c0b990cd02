import { parseOffsets } from '@test/factories/courses';
import { createFix } from '@test/factories/fixes';
import { CORNER_OFFSETS } from '@test/factories/routes';
import { playFixes } from '@test/playFixes';
import { startTestRun } from '@test/startTestRun';
import { flushPromises } from '@test/waitUntil';

describe('the bookmark position', () => {
  it('is that of a fix with an accuracy of 50 m', async () => {
    const { services, fakes } = await startTestRun();
    const fix = createFix([10, 20], { accuracyM: 50 });

    await playFixes(fakes, [fix]);

    expect(services.run.getBookmarkPosition()).toEqual({ lat: fix.lat, lon: fix.lon });
  });

  it('is missing after a less accurate fix', async () => {
    const { services, fakes, playPath } = await startTestRun();
    await playPath(parseOffsets('0,0 0,30'));

    await playFixes(fakes, [createFix([0, 33], { accuracyM: 51, timestamp: fakes.clock.now() + 1000 })]);

    expect(services.run.getBookmarkPosition()).toBeNull();
  });

  it('is missing when the last fix is old, although no timer has fired', async () => {
    const { services, fakes, playPath } = await startTestRun();
    await playPath(parseOffsets('0,0 0,30'));

    fakes.clock.advanceTime(20_000);

    expect(services.run.getBookmarkPosition()).toBeNull();
  });
});

it('announces a bookmark, at the position of its tap, on the next run of the route', async () => {
  const { services, fakes, getSnapshot, playPath } = await startTestRun({ route: CORNER_OFFSETS });
  const routeId = getSnapshot().route!.id;
  await playPath(parseOffsets('0,0 0,150'));
  const position = services.run.getBookmarkPosition()!;
  await playPath(parseOffsets('0,150 0,180'));
  await services.run.addBookmark(position, { type: 'water', note: null });
  await services.run.endRun();
  await services.run.saveRun({ sessionType: 'easy' });

  await services.run.startRun({ routeId });
  await playPath(parseOffsets('0,0 0,30'));

  expect(fakes.speech.spokenTexts).toEqual(['Water in 150 metres']);
});

describe("the notification's Bookmark action", () => {
  it('adds a bookmark and says so', async () => {
    const { services, fakes, getSnapshot, playPath } = await startTestRun();
    await playPath(parseOffsets('0,0 0,30'));

    fakes.notifications.pressRunAction('bookmark');
    await flushPromises();

    const { id, position } = getSnapshot();
    expect(await services.routes.listRunBookmarks(id)).toMatchObject([{ type: 'other', ...position }]);
    expect(fakes.speech.spokenTexts).toEqual(['Bookmark added']);
  });

  it('says that it is waiting for GPS before the first fix', async () => {
    const { fakes } = await startTestRun();

    fakes.notifications.pressRunAction('bookmark');
    await flushPromises();

    expect(fakes.speech.spokenTexts).toEqual(['No bookmark added. Waiting for GPS']);
  });
});
