import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '@/store/toastStore';
import { getErrorMessage } from '@/utils/errors';
import { usePlayHaptic } from './useServices';

export type Action<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** A mutation that shows its failure as a toast: the `UserFacingError` message, else `failureMessage`. */
export function useAction<Input = void, Result = void>(
  performAction: (input: Input) => Promise<Result>,
  failureMessage: string,
): Action<Input, Result> {
  const playHaptic = usePlayHaptic();
  return useMutation({
    mutationFn: (input: Input) => performAction(input),
    onError(error) {
      playHaptic('error');
      showToast(getErrorMessage(error, failureMessage), 'error');
    },
  });
}

/** Like `useAction`, for several commands whose results and pending states are not needed. */
export function useCommandRunner(failureMessage: string): (command: () => Promise<void>) => void {
  return useAction((command: () => Promise<void>) => command(), failureMessage).mutate;
}
