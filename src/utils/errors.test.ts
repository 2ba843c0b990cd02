import { getErrorMessage, logError } from './errors';

it('logs no part of an error message, which can quote coordinates', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

  logError('appendTrace', new Error('Failed query, params: 57.68,11.94'));

  expect(warn.mock.calls).toEqual([['appendTrace failed with Error']]);
});

it('hides a technical error message from the runner', () => {
  expect(getErrorMessage(new Error('SQLITE_FULL'), "Couldn't save.")).toBe("Couldn't save.");
});
