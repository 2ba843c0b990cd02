import { UserFacingError } from '@/utils/errors';

const MESSAGES = {
  invalid: "File isn't valid GPX",
  no_line: 'No track or route found',
  too_large: 'File is larger than 20 MB',
  too_many_points: 'File has more than 50,000 points',
};

export type GpxErrorCode = keyof typeof MESSAGES;

export class GpxError extends UserFacingError {
  constructor(readonly code: GpxErrorCode) {
    super(MESSAGES[code]);
  }
}
