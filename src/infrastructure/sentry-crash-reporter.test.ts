import { addBreadcrumb } from '@sentry/react-native';
import { NativeModules } from 'react-native';

import type { CrashReporter } from '@/application/services/phone';

import { createSentryCrashReporter } from './sentry-crash-reporter';

// The whole JavaScript SDK runs. Only its native module, which would send the data, is replaced.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  jest.requireActual('react-native').NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeDeviceContexts: jest.fn(async () => null),
    fetchNativeRelease: async () => ({ id: 'app.larum', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    addBreadcrumb: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    setContext: jest.fn(),
  };
  return jest.requireActual('@sentry/react-native');
});

let reportRejection: (rejectionId: number, error: unknown) => void;
const hermes = {
  hasPromise: () => true,
  enablePromiseRejectionTracker({ onUnhandled }: { onUnhandled: typeof reportRejection }) {
    reportRejection = onUnhandled;
  },
};

const SECRET = 'K7Q2M9X4T1';
const { RNSentry: nativeSdk } = NativeModules;

/** Everything that the SDK has handed to its native module for sending. */
async function readSentText(): Promise<string> {
  await jest.advanceTimersByTimeAsync(100);
  return nativeSdk.captureEnvelope.mock.calls
    .map(([envelope]: [string]) => Buffer.from(envelope, 'base64').toString())
    .join('\n');
}

it('sends nothing without a DSN', async () => {
  createSentryCrashReporter(undefined).reportError(new Error('render failed'));

  expect(await readSentText()).toBe('');
  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let reporter: CrashReporter;

  beforeEach(async () => {
    // A release build on Hermes. Otherwise the SDK would contact Metro and replace `Promise`.
    Object.assign(globalThis, { __DEV__: false, HermesInternal: hermes, document: undefined });
    reporter = createSentryCrashReporter('https://key@sentry.invalid/1');
    await jest.advanceTimersByTimeAsync(0);
  });

  async function expectReportWithoutSecret() {
    const sentText = await readSentText();
    expect(sentText).toContain('"exception"');
    expect(sentText).not.toContain(SECRET);
  }

  it('reports the type, the stack and the release of an error', async () => {
    const createRangeError = () => new RangeError('Invalid time value');

    reporter.reportError(createRangeError());

    const sentText = await readSentText();
    expect(sentText).toContain('"type":"RangeError"');
    expect(sentText).toContain('"function":"createRangeError"');
    expect(sentText).toContain('"release":"app.larum@1.0.0+1"');
  });

  it.each([
    ['a Wi-Fi name in a message', new Error(`Unable to connect to ${SECRET}`)],
    ['a Wi-Fi password in a cause', new Error('failed', { cause: new Error(`bad key ${SECRET}`) })],
    [
      'a reset code on a line that parses as a frame',
      new Error(`No route\ncode ${SECRET} from larum://reset-password`),
    ],
    ['a password in a thrown object', { body: { password: SECRET } }],
    ['a session token in a thrown string', `Bearer ${SECRET}`],
  ])('omits %s', async (_, error) => {
    reporter.reportError(error);

    await expectReportWithoutSecret();
  });

  it('omits a pairing token in an unhandled rejection', async () => {
    reportRejection(1, new Error(`pairingToken ${SECRET} was refused`));

    await expectReportWithoutSecret();
  });

  it('omits an invitation code in the current URL', async () => {
    Object.assign(globalThis, {
      document: { location: { href: `larum://invitation?code=${SECRET}` } },
    });

    reporter.reportError(new Error('render failed'));

    await expectReportWithoutSecret();
  });

  // The SDK keeps the last `maxBreadcrumbs` native breadcrumbs with `slice(-0)`, which is all of them.
  it('omits a reset code in a native breadcrumb', async () => {
    nativeSdk.fetchNativeDeviceContexts.mockResolvedValueOnce({
      breadcrumbs: [{ data: { url: `larum://reset-password?code=${SECRET}` } }],
    });

    reporter.reportError(new Error('render failed'));

    await expectReportWithoutSecret();
  });

  it('hands no JavaScript breadcrumb to the native SDK', () => {
    addBreadcrumb({ category: 'console', message: SECRET });

    expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
  });

  it('turns off the breadcrumbs and the crash handler of the native SDK', () => {
    expect(nativeSdk.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ maxBreadcrumbs: 0, enableNativeCrashHandling: false }),
    );
  });
});
