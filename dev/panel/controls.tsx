import type { PropsWithChildren, ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { logStore, type LogName } from './logStore';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface StoreSelectProps<State, Field extends keyof State> {
  label: string;
  store: StoreApi<State>;
  field: Field;
  /** Values by their visible label. */
  options: Record<string, State[Field]>;
}

/** A drop-down bound to one field of a store. */
export function StoreSelect<State, Field extends keyof State>({
  label,
  store,
  field,
  options,
}: StoreSelectProps<State, Field>): ReactNode {
  const value = useStore(store, (state) => state[field]);
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={optionLabels.find((optionLabel) => options[optionLabel] === value)}
        onChange={({ target }) => store.setState((state) => ({ ...state, [field]: options[target.value] }))}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

/** Buttons, given as handlers by label. */
export function ButtonRow({ actions }: { actions: Record<string, () => void> }): ReactNode {
  return (
    <div className="button-row">
      {Object.entries(actions).map(([label, handleClick]) => (
        <button key={label} type="button" onClick={() => handleClick()}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function LogSection({ title, name }: { title: string; name: LogName }): ReactNode {
  const entries = useStore(logStore, (logs) => logs[name]);
  return (
    <PanelSection title={title}>
      <ol aria-label={title}>
        {entries.map((entry, index) => (
          <li key={entries.length - index}>{entry}</li>
        ))}
      </ol>
    </PanelSection>
  );
}
