import { UserFacingError } from '@/utils/errors';

const MESSAGES = {
  foreign: "This isn't a Farstride export",
  damaged: 'This export is damaged',
  newer_version: 'This export needs a newer Farstride',
  too_large: 'This export is too large',
};

export type RestoreErrorCode = keyof typeof MESSAGES;

export class RestoreError extends UserFacingError {
  constructor(readonly code: RestoreErrorCode) {
    super(MESSAGES[code]);
  }
}
