import { findBookmarkAhead, findTurnAhead, type Course } from './course';
import type { NavigationEvent } from './types';

const FAR_CUE_M = 100;
const NEAR_CUE_M = 20;
/** Closer than this, the far cue would still be sounding when the near cue is due. */
const MIN_FAR_CUE_M = 50;
const BOOKMARK_CUE_M = 200;
const MAX_LOOKAHEAD_M = 25;

/** For each kind of cue, the distance along the route up to which everything has been announced. */
export interface CueState {
  farTurnM: number;
  nearTurnM: number;
  bookmarkM: number;
}

export const INITIAL_CUES: CueState = { farTurnM: 0, nearTurnM: 0, bookmarkM: 0 };

/** A cue fires one `stepM` early, so that the next fix cannot be past its threshold. */
export function advanceCues(
  course: Course,
  cues: CueState,
  progressM: number,
  stepM: number,
): { cues: CueState; event?: NavigationEvent } {
  const lookaheadM = Math.min(stepM, MAX_LOOKAHEAD_M);
  const turnAhead = findTurnAhead(course, progressM);
  const { turn, distanceM } = turnAhead;
  const isFinish = turn.direction === 'arrive';

  if (!isFinish && turn.distanceM > cues.nearTurnM && distanceM <= NEAR_CUE_M + lookaheadM) {
    return {
      cues: { ...cues, farTurnM: turn.distanceM, nearTurnM: turn.distanceM },
      event: { type: 'turn', ...turnAhead },
    };
  }
  if (turn.distanceM > cues.farTurnM && distanceM >= MIN_FAR_CUE_M && distanceM <= FAR_CUE_M + lookaheadM) {
    return {
      cues: { ...cues, farTurnM: turn.distanceM },
      event: isFinish ? { type: 'finish_ahead', distanceM } : { type: 'turn', ...turnAhead },
    };
  }

  const bookmarkAhead = findBookmarkAhead(course, progressM);
  if (!bookmarkAhead || bookmarkAhead.distanceM > BOOKMARK_CUE_M + lookaheadM) return { cues };
  const bookmarkM = Math.round(progressM + bookmarkAhead.distanceM);
  if (bookmarkM <= cues.bookmarkM) return { cues };
  return { cues: { ...cues, bookmarkM }, event: { type: 'bookmark', ...bookmarkAhead } };
}
