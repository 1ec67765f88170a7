export const DEMO_PASSWORD = 'nightjar-demo';

/** A sign-in for each role. Generated companies differ in their mail domain. */
export const demoLogins = (domain = 'example.com') => ({
  admin: `owner@${domain}`,
  scheduler: `office@${domain}`,
  technician: `tech@${domain}`,
});
