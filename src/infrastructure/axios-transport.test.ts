import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createAxiosTransport } from './axios-transport';

const adapter = jest.fn<Promise<AxiosResponse>, [InternalAxiosRequestConfig]>();
axios.defaults.adapter = adapter;

const transport = createAxiosTransport('http://127.0.0.1');

function rejectWithBody(data?: unknown) {
  adapter.mockImplementation((config) => {
    const response = data === undefined ? undefined : ({ data, config } as AxiosResponse);
    return Promise.reject(new AxiosError('request failed', undefined, config, undefined, response));
  });
}

beforeEach(() => adapter.mockResolvedValue({ data: {} } as AxiosResponse));

it('fills in and encodes path parameters', async () => {
  await transport.sendRequest('GET /v1/devices/{deviceId}', { path: { deviceId: 'a/b' } }, 'token');

  expect(adapter.mock.lastCall?.[0]).toMatchObject({ method: 'get', url: '/v1/devices/a%2Fb' });
});

it('sends the session token as a bearer header', async () => {
  await transport.sendRequest('GET /v1/me', {}, 'token');

  expect(adapter.mock.lastCall?.[0].headers.Authorization).toBe('Bearer token');
});

it('times out after 10 s', async () => {
  await transport.sendRequest('GET /v1/me', {}, 'token');

  expect(adapter.mock.lastCall?.[0].timeout).toBe(10_000);
});

it.each([
  [
    'a refusal',
    { code: 'tooLong', message: 'too long', field: 'name' },
    { code: 'tooLong', field: 'name' },
  ],
  ['an unknown error code', { code: 'addedLater', message: 'refused' }, { code: 'internal' }],
  ['the error page of a proxy', '<h1>Bad Gateway</h1>', { code: 'unreachable' }],
  ['a request without a response', undefined, { code: 'unreachable' }],
])('converts %s', async (_description, body, expected) => {
  rejectWithBody(body);

  await expect(transport.sendRequest('GET /v1/me', {}, 'token')).rejects.toMatchObject(expected);
});
