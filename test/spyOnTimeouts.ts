import { act } from '@testing-library/react-native';

/**
 * Returns a function that ends the spying and fires the latest timeout of a given delay. Unlike fake
 * timers, this leaves the timers of React and of the query cache running.
 */
export function spyOnTimeouts() {
  const spy = jest.spyOn(globalThis, 'setTimeout');
  return async function fireTimeout(delayMs: number) {
    const callback = spy.mock.calls.findLast((call) => call[1] === delayMs)?.[0];
    spy.mockRestore();
    if (!callback) throw new Error(`No timeout with a delay of ${delayMs} ms was set`);
    await act(() => callback());
  };
}
