export { problems } from '@nightjar/domain/problems';
export { common } from './common';
export { errors } from './errors';
export { format } from './format';
export { terms } from './terms';
