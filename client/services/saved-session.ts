import type { Identity, Session } from '@nightjar/domain/model/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStore } from './token-store';

const IDENTITY_KEY = 'nightjar.identity';

/** Who was signed in is kept beside the token, so that the app opens with no network. */
export async function loadSession(): Promise<Session | null> {
  const [token, identity] = await Promise.all([
    tokenStore.read(),
    AsyncStorage.getItem(IDENTITY_KEY),
  ]);
  return token && identity ? { token, ...(JSON.parse(identity) as Identity) } : null;
}

export async function saveSession({ token, ...identity }: Session) {
  await Promise.all([
    tokenStore.write(token),
    AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify(identity)),
  ]);
}

export async function forgetSession() {
  await Promise.all([tokenStore.clear(), AsyncStorage.removeItem(IDENTITY_KEY)]);
}
