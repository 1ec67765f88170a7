import { test } from './fixtures';
import { runMainJob } from './support/main-job';

test('a new company books its first visit and cannot book over it', async ({
  page,
  newDevice,
  isMobile,
}) => {
  test.slow();
  await runMainJob({ page, newDevice, isMobile });
});
