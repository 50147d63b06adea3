/** `PORT_OFFSET` lets several checkouts run side by side. server/dev derives its ports from the same variable. */
export function getDevPorts(portOffset = Number(process.env.PORT_OFFSET ?? 0)) {
  return { server: 4000 + portOffset, preview: 5173 + portOffset, metro: 8081 + portOffset };
}

export const DEV_HOST = process.env.HOST ?? '127.0.0.1';
