import type { ExpoConfig } from 'expo/config';

const SENTRY_PLUGIN = '@sentry/react-native/expo';

function evaluateAppConfig(variables: Record<string, string>, command = 'prebuild'): ExpoConfig {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
  jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
  jest.resetModules();
  return jest.requireActual('../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

it('fails a local release build without a server URL', () => {
  expect(() => evaluateAppConfig({}, 'export:embed')).toThrow('LARUM_SERVER_URL');
});

it('fails an EAS release build with an http:// server URL', () => {
  const variables = { EAS_BUILD_PROFILE: 'production', LARUM_SERVER_URL: 'http://server.invalid' };

  expect(() => evaluateAppConfig(variables)).toThrow('https://');
});

it('accepts a development build without a server URL', () => {
  expect(() => evaluateAppConfig({ EAS_BUILD_PROFILE: 'development' })).not.toThrow();
});

it('uploads source maps if the build has a Sentry token', () => {
  const variables = { SENTRY_AUTH_TOKEN: 'token', SENTRY_ORG: 'maker', SENTRY_PROJECT: 'app' };

  expect(evaluateAppConfig(variables).plugins).toContainEqual([
    SENTRY_PLUGIN,
    { organization: 'maker', project: 'app' },
  ]);
});

it('uploads no source maps without a Sentry token', () => {
  expect(evaluateAppConfig({}).plugins?.flat()).not.toContain(SENTRY_PLUGIN);
});
