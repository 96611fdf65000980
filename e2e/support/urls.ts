// The suite uses E2E_PORT and the next three ports, so it can run beside `npm run dev`.
export const API_PORT = Number(process.env.E2E_PORT ?? 8300);
export const PREVIEW_PORT = API_PORT + 3;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const UPSTREAM_URL = `http://127.0.0.1:${API_PORT + 1}`;
export const PUSH_GATEWAY_URL = `http://127.0.0.1:${API_PORT + 2}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
