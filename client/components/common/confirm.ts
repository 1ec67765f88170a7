import type { IconName } from './Icon';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  icon?: IconName;
}

interface State {
  asked?: Question & { answer: (yes: boolean) => void };
  /** iOS shows a modal only from inside the topmost one, so each sheet has a host; the last asks. */
  hosts: string[];
}

let state: State = { hosts: [] };
const listeners = new Set<() => void>();

function update(changes: Partial<State>) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

/** Asks in a dialog. Closing it counts as no. */
export function confirm(question: Question): Promise<boolean> {
  state.asked?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean) {
      update({ asked: undefined });
      resolve(yes);
    }
    update({ asked: { ...question, answer } });
  });
}

export const questionFor = (host: string) =>
  state.hosts.at(-1) === host ? state.asked : undefined;

export function addHost(host: string, listener: () => void) {
  listeners.add(listener);
  update({ hosts: [...state.hosts, host] });
  return () => {
    listeners.delete(listener);
    update({ hosts: state.hosts.filter((other) => other !== host) });
  };
}
