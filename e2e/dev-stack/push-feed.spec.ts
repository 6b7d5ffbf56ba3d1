import { randomUUID } from 'node:crypto';

import { urls } from '@dev/scripts/addresses';

import { expect, test } from '../fixtures';

test('the push feed of the dev server returns the pushes to one token', async ({
  account,
  request,
}) => {
  const token = randomUUID();
  const feedUrl = `${urls.server}/dev/pushes?token=${token}`;
  await account.sendRequest('PUT', '/v1/me/push-token', { token, platform: 'ios' });
  const { lastSequence } = (await (await request.get(feedUrl)).json()) as { lastSequence: number };

  const [response] = await Promise.all([
    request.get(`${feedUrl}&after=${lastSequence}`),
    account.sendRequest('POST', '/v1/me/test-alerts'),
  ]);

  expect(await response.json()).toMatchObject({ items: [{ token, data: { kind: 'testAlert' } }] });
});
