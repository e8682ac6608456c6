export const APP_PORT = Number(process.env.E2E_PORT ?? 8090);
export const API_PORT = APP_PORT + 1;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
