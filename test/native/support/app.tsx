import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { calls } from '@nightjar/domain/api/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/app/App';
import { UnreachableError } from '@/services/errors';
import { saveSession } from '@/services/saved-session';
import { selectToken } from '@/store/session';
import { createStore } from '@/store/store';
import { createLocalPush } from '../../../dev/app/local-push';
import { createMemoryServer } from '../../memory-server/memory-server';
import { at, createTeam } from '../../support/company';

jest.mock('expo-secure-store', () => {
  const storage = require('@react-native-async-storage/async-storage');
  return {
    getItemAsync: storage.getItem,
    setItemAsync: storage.setItem,
    deleteItemAsync: storage.removeItem,
  };
});

// Timers are fake, so `asyncUtilTimeout` limits the number of retries, not the elapsed time.
configure({ asyncUtilTimeout: 10_000 });

/** Resets storage and the server before each test. `console.warn` or `console.error` fails it. */
export function setUpPhone() {
  const phone = { server: undefined, team: undefined, launchApp, setOnline };
  let consoleSpies;

  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse(at('08:00')) });
    consoleSpies = ['warn', 'error'].map((level) => jest.spyOn(console, level).mockClear());
    await AsyncStorage.clear();
    onlineManager.setOnline(true);
    phone.server = createMemoryServer(at('08:00'));
    phone.team = await createTeam(phone.server);
  });
  afterEach(() => expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]));

  /** Renders the app with `session`, or with the stored session if `session` is omitted. */
  async function launchApp(session, { push = createLocalPush() } = {}) {
    if (session) await saveSession(session);
    const store = createStore();
    const api = Object.fromEntries(
      Object.keys(calls).map((name) => [
        name,
        async (input) => {
          if (!onlineManager.isOnline()) throw new UnreachableError();
          return phone.server.api(selectToken(store.getState()))[name](input);
        },
      ]),
    );
    const billing = { getStatus: async () => (await api.getMe({})).company };
    const crash = { allow() {}, forbid() {}, report: console.error };
    render(<App {...{ store, api, billing, push, crash }} apiUrl="" />);
  }

  function setOnline(isOnline) {
    act(() => onlineManager.setOnline(isOnline));
  }

  return phone;
}

export const findByRole = (role, name) => screen.findByRole(role, { name });

export const pressElement = async (name, role = 'button') =>
  userEvent.press(await findByRole(role, name));

export async function fillFields(fields) {
  for (const [label, text] of Object.entries(fields)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}
