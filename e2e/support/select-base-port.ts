const DEFAULT_E2E_PORT = '8180';

// Workers and servers inherit the variable, so all of them derive the same addresses.
if (!process.env.LARUM_E2E_ATTACH) {
  process.env.LARUM_DEV_PORT = process.env.LARUM_E2E_PORT ?? DEFAULT_E2E_PORT;
}
