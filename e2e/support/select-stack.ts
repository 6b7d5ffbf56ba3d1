const DEFAULT_E2E_PORT = '8180';

/** Whether the tests use the running `npm run dev` at LARUM_DEV_PORT instead of starting a stack. */
export const isAttached = Boolean(process.env.LARUM_E2E_ATTACH);

// Workers and servers inherit the variable, so all of them derive the same addresses.
if (!isAttached) process.env.LARUM_DEV_PORT = process.env.LARUM_E2E_PORT ?? DEFAULT_E2E_PORT;
