export const SESSION_KEY = 'dev.session';
/** Overrides the API address, so that one web build serves any test server. */
export const API_URL_KEY = 'dev.apiUrl';
