export const PORT = Number(process.env.E2E_PORT ?? 4010);
export const SERVER_URL = `http://127.0.0.1:${PORT}`;
export const SMTP_PORT = PORT + 10_000;
