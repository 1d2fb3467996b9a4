export const PORTS = { productionApp: 4173, devApp: 4174, api: 4175 };

export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${PORTS.api}`;
