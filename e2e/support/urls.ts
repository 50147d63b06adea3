import { getDevPorts } from '../../dev/ports.mts';

/** Ten above the ports of `npm run dev`, so that the tests can run beside it. */
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0) + 10;

const ports = getDevPorts(PORT_OFFSET);
export const SERVER_URL = `http://127.0.0.1:${ports.server}`;
export const PREVIEW_URL = `http://127.0.0.1:${ports.preview}`;
