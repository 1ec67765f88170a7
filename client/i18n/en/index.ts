export { problems } from '@nightjar/domain/problems';
export { booking } from './booking';
export { common } from './common';
export { conflict } from './conflict';
export { errors } from './errors';
export { format } from './format';
export { repeats } from './repeats';
export { terms } from './terms';
