import type { DeviceState } from '@/models/api-schema';

import { expect, test } from '../fixtures';
import { setRemainingLife } from '../support/device-page';
import type { TestDevice } from '../support/test-device';
import type { TestHome } from '../support/test-home';

const alarmsByModel = [
  ['smokeCo', 'smoke'],
  ['smokeCoIaq', 'smoke'],
  ['coIaq', 'co'],
  ['leakFreeze', 'leak'],
] as const;

type Subject = { home: TestHome; device: TestDevice; raiseAlarm: () => Promise<unknown> };

const pairedStates: {
  state: DeviceState;
  expectedText: RegExp;
  enterState?: (subject: Subject) => Promise<unknown>;
}[] = [
  { state: 'online', expectedText: /^Online · / },
  {
    state: 'offline',
    expectedText: /^Offline · /,
    enterState: ({ device }) => device.takeOffline(),
  },
  {
    state: 'alarming',
    expectedText: /^Alarm sounding/,
    enterState: ({ raiseAlarm }) => raiseAlarm(),
  },
  {
    state: 'silenced',
    expectedText: /^Alarm silenced/,
    enterState: async ({ device, raiseAlarm }) => {
      await raiseAlarm();
      await device.silenceLocally();
    },
  },
  {
    state: 'testing',
    expectedText: /^Testing · /,
    enterState: async ({ home, device }) => {
      await device.updateSettings({ commandResponse: 'ignore' });
      await home.reportPresence(true);
      await home.account.sendRequest('POST', `/v1/devices/${device.id}/test`);
    },
  },
  {
    state: 'endOfLife',
    expectedText: /^Replace this device now/,
    enterState: ({ device }) => setRemainingLife(device, -3),
  },
];

for (const [model, hazard] of alarmsByModel) {
  test(`${model} pairing`, async ({ page, home, openApp, captureScreen }) => {
    const { device } = await home.registerDevice(model);

    await openApp({ account: home.account, route: `/devices/${device.id}` });

    await expect(page.getByText('Setup isn’t finished')).toBeVisible();
    await captureScreen(`${model}-pairing`);
  });

  for (const { state, expectedText, enterState } of pairedStates) {
    test(`${model} ${state}`, async ({ page, home, openApp, captureScreen }) => {
      const device = await home.pairDevice(model);
      const raiseAlarm = () => device.raiseHazard(hazard, { coPpm: 180 });
      await enterState?.({ home, device, raiseAlarm });
      expect((await device.getDetails()).state).toBe(state);

      await openApp({ account: home.account, route: `/devices/${device.id}` });
      if (state === 'alarming') {
        await expect(page).toHaveURL(/\/alarm\//);
        await page.goBack();
      }

      await expect(page.getByText(expectedText).last()).toBeVisible();
      await captureScreen(`${model}-${state}`);
    });
  }
}
