import { getLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { useAppSelector } from '@/store/hooks';

export interface LaunchLink {
  path: string | undefined;
  forget: () => void;
}

const pathOf = (url: string | null) => url?.replace(/^(https?:\/\/[^/]+|[\w+.-]+:\/\/)/, '');

/** The link that opened the app. It outlasts sign-in, until the member moves on or signs out. */
export function useLaunchLink(): LaunchLink {
  const [path, setPath] = useState(() => pathOf(getLinkingURL()));
  const signedOut = useAppSelector(({ session }) => session.ended === 'signedOut');
  if (signedOut && path) setPath(undefined);
  return { path, forget: () => setPath(undefined) };
}
