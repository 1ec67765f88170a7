export const shell = {
  pageTitle: '{{screen}} · Nightjar',
  roleAt: '{{role}} · {{company}}',
  signOut: 'Sign out',
  signOutOffline: {
    title: 'Sign out while offline?',
    message: 'You will need a connection to sign in again and see your visits.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you saved is safe.',
    retry: 'Try again',
    restart: 'Restart Nightjar',
  },
  newRelease: { ready: 'A new version of Nightjar is ready.', reload: 'Reload' },
} as const;
