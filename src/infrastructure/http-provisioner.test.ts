import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { createHttpProvisioner, HotspotError } from './http-provisioner';

const device = { serial: 'CQ7K2M9X4T1B', model: 'coIaq' } as const;
const request = { ssid: 'Home', password: 'secret', pairingToken: 'token' };
const connectionError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

const adapter = jest.fn();
const hotspot = { joinHotspot: jest.fn(), leaveHotspot: jest.fn() };

async function provisionDevice(signal = new AbortController().signal) {
  const result = createHttpProvisioner(hotspot).provisionDevice(device, request, signal);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  axios.defaults.adapter = adapter as AxiosAdapter;
  adapter.mockResolvedValue({ data: { ok: true } });
  hotspot.joinHotspot.mockResolvedValue('http://device.invalid');
});

it('posts the credentials to the device', async () => {
  expect(await provisionDevice()).toBe('accepted');

  expect(adapter.mock.calls).toMatchObject([
    [
      {
        method: 'post',
        baseURL: 'http://device.invalid',
        url: '/provision',
        data: JSON.stringify(request),
      },
    ],
  ]);
});

it('forbids caching of the request', async () => {
  await provisionDevice();

  expect(adapter.mock.lastCall).toMatchObject([{ headers: { 'Cache-Control': 'no-store' } }]);
});

it.each(['wrongPassword', 'networkNotFound'])('returns the refusal %s', async (reason) => {
  adapter.mockResolvedValue({ data: { ok: false, reason } });

  expect(await provisionDevice()).toBe(reason);
});

it('returns deviceNotFound for an answer that is not from a device', async () => {
  adapter.mockResolvedValue({ data: '<html>Router login</html>' });

  expect(await provisionDevice()).toBe('deviceNotFound');
});

it('sends nothing if joining the hotspot fails', async () => {
  hotspot.joinHotspot.mockRejectedValue(new HotspotError('wifiDisabled'));

  expect(await provisionDevice()).toBe('wifiDisabled');
  expect(adapter).not.toHaveBeenCalled();
});

it('retries a failed connection', async () => {
  adapter.mockRejectedValueOnce(connectionError);

  expect(await provisionDevice()).toBe('accepted');
});

it('leaves the hotspot after the last retry fails', async () => {
  adapter.mockRejectedValue(connectionError);

  expect(await provisionDevice()).toBe('deviceNotFound');
  expect(hotspot.leaveHotspot).toHaveBeenCalledWith(device);
});

it('sends nothing after an abort', async () => {
  const controller = new AbortController();
  controller.abort();

  await provisionDevice(controller.signal);

  expect(adapter).not.toHaveBeenCalled();
});

it('joins for a second attempt only after the first has ended', async () => {
  adapter.mockReturnValue(new Promise(() => undefined));
  const provisioner = createHttpProvisioner(hotspot);
  const { signal } = new AbortController();

  void provisioner.provisionDevice(device, request, signal);
  void provisioner.provisionDevice(device, request, signal);
  await jest.runAllTimersAsync();

  expect(hotspot.joinHotspot).toHaveBeenCalledTimes(1);
});
