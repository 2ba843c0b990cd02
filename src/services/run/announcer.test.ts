import type { RunEvent } from '@/domain/run/runState';
import { createTestBookmark, createTestRoute } from '@test/factories/routes';
import { SHORT_WORKOUT } from '@test/factories/runs';
import { openTestServices } from '@test/openTestServices';
import { flushPromises } from '@test/waitUntil';
import { createAnnouncer, type Announcer } from './announcer';

const [rightTurn, leftTurn] = createTestRoute().turns;
const TURN: RunEvent = { type: 'turn', turn: rightTurn, distanceM: 20, chainedTurn: null };
const TURN_TEXT = 'In 20 metres, turn right';
const SPLIT: RunEvent = { type: 'split', splitCount: 2, durationS: 300 };
const SPLIT_TEXT = '2 kilometres. Split time 5 minutes';
const STEP: RunEvent = { type: 'workout_step', step: SHORT_WORKOUT.steps[1] };
const STEP_TEXT = 'Tempo. 8 minutes in zone 4';

let announcer: Announcer;

afterEach(() => announcer.stopSpeech());

async function openAnnouncer() {
  const { services, fakes } = await openTestServices();
  announcer = createAnnouncer(services, services.audio.cues, () => false);
  fakes.speech.behavior = 'manual';
  return {
    fakes,
    async announceEvents(...events: RunEvent[]) {
      announcer.announceEvents(events);
      await flushPromises();
    },
    async finishSpeech() {
      fakes.speech.behavior = 'immediate';
      fakes.speech.finishUtterance();
      await flushPromises();
    },
  };
}

it('speaks nothing over a turn cue', async () => {
  const { fakes, announceEvents } = await openAnnouncer();

  await announceEvents(TURN);
  await announceEvents(STEP);

  expect(fakes.speech.spokenTexts).toEqual([TURN_TEXT]);
});

it('speaks simultaneous events in the order of priority', async () => {
  const { fakes, announceEvents, finishSpeech } = await openAnnouncer();

  await announceEvents(SPLIT, STEP, TURN);
  await finishSpeech();

  expect(fakes.speech.spokenTexts).toEqual([TURN_TEXT, STEP_TEXT, SPLIT_TEXT]);
});

it('interrupts a workout step for a turn, and repeats the step afterwards', async () => {
  const { fakes, announceEvents, finishSpeech } = await openAnnouncer();

  await announceEvents(STEP);
  await announceEvents(TURN);
  await finishSpeech();

  expect(fakes.speech.spokenTexts).toEqual([STEP_TEXT, TURN_TEXT, STEP_TEXT]);
});

it('replaces a turn cue with the next one for good', async () => {
  const { fakes, announceEvents, finishSpeech } = await openAnnouncer();

  await announceEvents(TURN);
  await announceEvents({ ...TURN, turn: leftTurn });
  await finishSpeech();

  expect(fakes.speech.spokenTexts).toEqual([TURN_TEXT, 'In 20 metres, turn left']);
});

it('joins the navigation events of one fix', async () => {
  const { fakes, announceEvents } = await openAnnouncer();

  await announceEvents({ type: 'on_route' }, TURN);

  expect(fakes.speech.spokenTexts).toEqual([`Back on route. ${TURN_TEXT}`]);
});

it('drops an announcement that became stale while it waited', async () => {
  const { fakes, announceEvents, finishSpeech } = await openAnnouncer();
  await announceEvents(TURN, { type: 'bookmark', bookmark: createTestBookmark(), distanceM: 200 });

  fakes.clock.advanceTime(9000);
  await finishSpeech();

  expect(fakes.speech.spokenTexts).toEqual([TURN_TEXT]);
});

it('keeps only the latest waiting announcement of a topic', async () => {
  const { fakes, announceEvents, finishSpeech } = await openAnnouncer();

  await announceEvents(STEP, { type: 'signal_lost' });
  await announceEvents({ type: 'signal_restored' });
  await finishSpeech();

  expect(fakes.speech.spokenTexts).toEqual([STEP_TEXT, 'GPS signal is back']);
});

it('drops the waiting announcements when it is stopped', async () => {
  const { fakes, announceEvents, finishSpeech } = await openAnnouncer();
  await announceEvents(TURN, SPLIT);

  announcer.stopSpeech();
  await finishSpeech();

  expect(fakes.speech.spokenTexts).toEqual([TURN_TEXT]);
});

it('vibrates differently for each side and for an alert', async () => {
  const { fakes, announceEvents } = await openAnnouncer();

  await announceEvents(TURN);
  await announceEvents({ ...TURN, turn: leftTurn });
  await announceEvents({ type: 'wrong_way' });

  expect(fakes.haptics.playedEvents).toEqual(['turn_right', 'turn_left', 'off_route']);
});
