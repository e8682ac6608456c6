/** Keys in the browser's localStorage. The end-to-end tests set both. */
export const TOKEN_STORAGE_KEY = "dev.sessionToken";
export const API_URL_STORAGE_KEY = "dev.apiUrl";
