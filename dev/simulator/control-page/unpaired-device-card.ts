import { html } from 'hono/html';

import { provisioningOutcomes } from '../schemas';
import type { SimulatedDevice } from '../simulated-device';
import { renderSelect } from './controls';
import { createSettingsRequest } from './device-requests';

const outcomeLabels = {
  success: 'Succeeds',
  wrongPassword: 'Wrong password',
  networkNotFound: 'Network not found',
  deviceNotFound: 'Device not found',
  noCheckIn: 'Never checks in',
};

export function renderUnpairedDeviceCard(device: SimulatedDevice) {
  const { serial, model } = device.identity;
  return html`<article class="card" aria-label="${serial}">
    <img class="qr-code" src="/qr-codes/${model}/${serial}" alt="QR code of ${serial}" />
    <div>
      <h3>${device.hardware.label}</h3>
      <p class="caption">${serial}</p>
    </div>
    ${renderProvisioningSelect(device)}
  </article>`;
}

export function renderProvisioningSelect(device: SimulatedDevice) {
  const options = provisioningOutcomes.map((provisioningOutcome) => ({
    label: outcomeLabels[provisioningOutcome],
    isSelected: provisioningOutcome === device.settings.provisioningOutcome,
    request: createSettingsRequest(device, { provisioningOutcome }),
  }));
  return renderSelect('Wi-Fi set-up', options);
}
