/** The storage key of the session token, on every platform. */
export const TOKEN_KEY = 'nightjar.token';
