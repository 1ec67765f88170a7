type Subscribe = (prefix: string, listener: (newValue: string | null) => void) => () => void;

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onWriteInOtherTab: Subscribe = () => () => undefined;
