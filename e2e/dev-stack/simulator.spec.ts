import type { APIRequestContext } from '@playwright/test';

import { type DeviceIdentity, deviceModelValues } from '@/models/api-schema';
import { urls } from '@dev/scripts/addresses';

import { createUnpairedDevice, expect, test } from '../fixtures';

function sendCredentials(request: APIRequestContext, { model, serial }: DeviceIdentity) {
  return request.post(`${urls.simulator}/hotspots/${model}/${serial}/provision`, {
    data: { ssid: 'Test network', password: 'test-password' },
  });
}

test.describe('the simulator', () => {
  test('offers an unpaired device of every model', async ({ request }) => {
    const response = await request.get(`${urls.simulator}/api/unpaired`);

    const expected = deviceModelValues.map((model) => expect.objectContaining({ model }));
    expect(await response.json()).toEqual({ items: expect.arrayContaining(expected) });
  });

  for (const reason of ['wrongPassword', 'networkNotFound'] as const) {
    test(`fails provisioning with ${reason}`, async ({ request }) => {
      const device = await createUnpairedDevice('coIaq');
      await device.updateSettings({ provisioningOutcome: reason });

      const response = await sendCredentials(request, device);

      expect(await response.json()).toEqual({ ok: false, reason });
    });
  }

  test('answers 503 for a hotspot that is out of range', async ({ request }) => {
    const device = await createUnpairedDevice('coIaq');
    await device.updateSettings({ provisioningOutcome: 'deviceNotFound' });

    const response = await sendCredentials(request, device);

    expect(response.status()).toBe(503);
  });

  for (const episode of ['poorAir', 'elevatedCo'] as const) {
    test(`opens a warning with the ${episode} episode`, async ({ home }) => {
      const device = await home.pairDevice('coIaq');

      const event = await device.sendEpisode(episode);

      expect((await device.getDetails()).problems).toMatchObject([{ eventId: event.id }]);
    });
  }

  test('ends a warning from the control page', async ({ page, home }) => {
    const device = await home.pairDevice('coIaq');
    await device.sendEpisode('elevatedCo');
    await page.goto(urls.simulator);
    const card = page.getByRole('article', { name: device.serial });

    await card.getByText('Readings').click();
    await card.getByRole('button', { name: '10 min of normal air' }).click();

    await expect.poll(() => device.getLatestEvent('coElevated')).toHaveProperty('endedAt');
  });

  test('reconnects a device that was offline', async ({ home }) => {
    const device = await home.pairDevice('smokeCo');
    await device.takeOffline();

    await device.updateSettings({ isConnected: true });

    expect(await device.getLatestEvent('offline')).toHaveProperty('endedAt');
  });

  test('raises CO at the level typed on the control page', async ({ page, home }) => {
    const device = await home.pairDevice('smokeCo');
    await page.goto(urls.simulator);
    const card = page.getByRole('article', { name: device.serial });

    await card.getByRole('spinbutton', { name: 'CO ppm' }).fill('450');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('status')).toHaveText('Done');
    expect(await device.getLatestEvent('co')).toMatchObject({ coPpm: 450 });
  });

  test('lists the text to a contact on the control page', async ({ page, home }) => {
    const device = await home.pairDevice('smokeCo');
    const contact = await home.addContact();
    await page.goto(urls.simulator);

    await device.raiseHazard('smoke');

    await expect(page.getByRole('article').filter({ hasText: contact.phone })).toContainText(
      'Smoke',
    );
  });
});
