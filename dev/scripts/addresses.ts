import { z } from 'zod';

const DEFAULT_BASE_PORT = 8080;
const APP_PORT_OFFSET = 1;
const SIMULATOR_PORT_OFFSET = 10;

const basePort = z.coerce
  .number({ error: 'LARUM_DEV_PORT must be a port number' })
  .int()
  .min(1)
  .max(65_535 - SIMULATOR_PORT_OFFSET)
  .parse(process.env.LARUM_DEV_PORT ?? DEFAULT_BASE_PORT);

/** The dev app derives the other two ports from its own, so the offsets are a contract. */
export const ports = {
  server: basePort,
  app: basePort + APP_PORT_OFFSET,
  simulator: basePort + SIMULATOR_PORT_OFFSET,
};

export const LOOPBACK_HOST = '127.0.0.1';

export const urls = {
  server: `http://${LOOPBACK_HOST}:${ports.server}`,
  app: `http://localhost:${ports.app}`,
  simulator: `http://${LOOPBACK_HOST}:${ports.simulator}`,
};
