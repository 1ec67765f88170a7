import type { Visit } from '@nightjar/domain/model/visit';

/** A step is taken once on each version, so a second try after a lost reply gets the first answer. */
export const stepOn = ({ id, version }: Visit) => ({
  id,
  version,
  operationId: `${id}@${version}`,
});
