export const loadBugsnag = async () => (await import('@bugsnag/browser')).default;
