export const loadBugsnag = async () => (await import('@bugsnag/expo')).default;
