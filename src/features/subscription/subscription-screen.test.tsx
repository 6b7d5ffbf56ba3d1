import { act, screen, waitFor } from '@testing-library/react-native';

import type { Billing } from '@/application/services/billing';
import { activeSubscription } from '@dev/in-memory-api/air-builders';
import { setControls } from '@dev/stand-ins/controls';
import { exampleUrls } from '@dev/stand-ins/example-urls';
import { sandboxBilling } from '@dev/stand-ins/sandbox-billing';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

import { RESUBMISSION_INTERVAL_MS } from './use-purchase-sync';

const route = '/subscription';
const SUBMIT_ROUTE = 'PUT /v1/me/subscription';
const BUY_LABEL = 'Buy · $4.99 a month';

/** A store whose status lists no purchase until it is restored, as on a new phone. */
const unsyncedBilling: Billing = {
  ...sandboxBilling,
  getStatus: async () => ({ willRenew: false }),
};

describe('buying', () => {
  it('shows the discount code once the server accepts the receipt', async () => {
    renderApp({ route });

    await pressButton(BUY_LABEL);

    expect(await screen.findByText('LARUM-7K2M-9X4T')).toBeVisible();
  });

  it('unlocks nothing and allows no second operation while the server verifies', async () => {
    renderApp({ route, prepareApi: (api) => api.hangRoute(SUBMIT_ROUTE) });

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['refused', /^The store declined/],
    ['unreachable', /^Can’t reach the store/],
  ] as const)('explains a %s purchase and offers Buy again', async (store, message) => {
    renderApp({ route });
    await screen.findByText('Monthly');
    act(() => setControls({ store }));

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('loads the price on Retry after the store was unreachable', async () => {
    renderApp({ route, controls: { store: 'unreachable' } });
    await screen.findByText(/to get the price/);
    act(() => setControls({ store: 'available' }));

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('is disabled offline', async () => {
    renderApp({ route });
    await screen.findByText('Monthly');

    act(() => setControls({ network: 'offline' }));

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });
});

describe('a receipt that did not reach the server', () => {
  async function buyWithFailedSubmission() {
    const app = renderApp({
      route,
      prepareApi: (api) => api.failRoute(SUBMIT_ROUTE, 'storeUnavailable'),
    });
    await pressButton(BUY_LABEL);
    await screen.findByText('Your purchase is safe');
    return app;
  }

  it('withholds Buy', async () => {
    await buyWithFailedSubmission();

    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  it('is resubmitted until the server accepts it', async () => {
    const { api } = await buyWithFailedSubmission();
    await advanceTime(RESUBMISSION_INTERVAL_MS);
    api.restoreRoutes();

    await advanceTime(RESUBMISSION_INTERVAL_MS);

    expect(await screen.findByText('Active')).toBeVisible();
  });

  it('is submitted at the next start, on any screen', async () => {
    const { api } = renderApp({ controls: { storeReceipt: 'receipt-1' } });

    await waitFor(() =>
      expect(api.listRequests(SUBMIT_ROUTE)).toContainEqual({ body: { receipt: 'receipt-1' } }),
    );
  });
});

describe('restoring', () => {
  it('activates a purchase from another phone', async () => {
    renderApp({
      route,
      controls: { storeReceipt: 'receipt-1' },
      services: { billing: unsyncedBilling },
    });

    await pressButton('Restore purchase');

    expect(await screen.findByText('Active')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    renderApp({ route });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen();
  });

  it('explains a purchase that belongs to another account', async () => {
    renderApp({
      route,
      controls: { storeReceipt: 'receipt-1' },
      prepareApi: (api) => api.failRoute(SUBMIT_ROUTE, 'receiptInUse'),
    });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/belongs to another Larum account/)).toBeOnTheScreen();
  });
});

it('copies the discount code', async () => {
  const { services } = renderApp({ route, subscription: activeSubscription });

  await pressButton('Copy code');

  expect(services.sharing.copyText).toHaveBeenCalledWith(activeSubscription.discountCode);
});

it('stays active while the store is unreachable', async () => {
  renderApp({ route, subscription: activeSubscription, controls: { store: 'unreachable' } });

  expect(await screen.findByText('Paid until Mar 14, 2035')).toBeVisible();
});

it('says when an expired plan ended', async () => {
  renderApp({
    route,
    subscription: {
      ...activeSubscription,
      active: false,
      discountCode: undefined,
      expiresAt: '2025-06-01T12:00:00Z',
    },
  });

  expect(await screen.findByText('Your plan ended on Jun 1, 2025')).toBeVisible();
});

describe('legal links', () => {
  it.each([
    ['Terms of use', exampleUrls.termsUrl],
    ['Privacy policy', exampleUrls.privacyUrl],
  ])('opens %s', async (label, expectedUrl) => {
    const { services } = renderApp({ route });

    await pressButton(label);

    expect(services.phone.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('are absent from a build without their URLs', async () => {
    renderApp({ route, services: { appInfo: { version: '1.0.0' } } });

    await screen.findByText('Monthly');

    expect(screen.queryByRole('button', { name: /Terms|Privacy/ })).toBeNull();
  });
});
