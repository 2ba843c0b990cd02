import { useMutation } from '@tanstack/react-query';
import type { Workout } from '@/domain/workout/types';
import type { WatchKind, WatchSendResult } from '@/ports/health';
import { useServices } from '../useServices';
import { useSelectedWatch } from './useDeviceStatusTexts';

export type WatchSendOutcome = WatchSendResult | 'failed';

interface SendToWatch {
  sendWorkout: (workout: Workout) => void;
  isSending: boolean;
  /** For `WatchOutcomeNotice`. Null until a send has ended, and again after the runner changes the watch. */
  outcome: WatchSendOutcome | null;
}

export function useSendToWatch(onHandedOver?: () => void): SendToWatch {
  const { health, playHaptic } = useServices();
  const watch = useSelectedWatch();
  const send = useMutation({
    mutationFn: ({ workout }: { workout: Workout; watch: WatchKind | null }) =>
      health.sendWorkout(workout).catch((): WatchSendOutcome => 'failed'),
    onSuccess(outcome) {
      playHaptic(outcome === 'handed_over' ? 'success' : 'error');
      if (outcome === 'handed_over') onHandedOver?.();
    },
  });

  return {
    sendWorkout: (workout) => send.mutate({ workout, watch }),
    isSending: send.isPending,
    outcome: send.isSuccess && send.variables.watch === watch ? send.data : null,
  };
}
