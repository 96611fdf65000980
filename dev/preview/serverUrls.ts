const apiPort = Number(import.meta.env.VITE_API_PORT ?? 8000);

export const API_URL = `http://127.0.0.1:${apiPort}`;
export const PUSH_GATEWAY_URL = `ws://127.0.0.1:${apiPort + 2}`;
