/** Calls `onReady` with a way to switch, once a newer release has been downloaded. */
export type WatchReleases = (onReady: (switchOver: () => void) => void) => void;

/** A phone's app store replaces the app by itself. */
export const watchReleases: WatchReleases = () => undefined;
