import { html } from 'hono/html';

import type { Hazard, Measure } from '@/models/api-schema';

import type { PairedDevice } from '../dev-server-client';
import { commandResponses, type DeviceSettings, type Episode } from '../schemas';
import { EPISODE_MINUTES, type SimulatedDevice } from '../simulated-device';
import {
  renderBadge,
  renderButton,
  renderForm,
  renderNumberField,
  renderSelect,
  type Tone,
} from './controls';
import { createSettingsRequest, getDeviceUrl } from './device-requests';
import { renderProvisioningSelect } from './unpaired-device-card';

const DEFAULT_CO_ALARM_PPM = 150;

const hazardStyles: Record<Hazard, { label: string; tone: Tone }> = {
  smoke: { label: 'smoke', tone: 'danger' },
  co: { label: 'CO', tone: 'danger' },
  leak: { label: 'leak', tone: 'water' },
  freeze: { label: 'freeze', tone: 'water' },
};
const measureLabels: [Measure, string][] = [
  ['tempC', 'Temp °C'],
  ['humidityPct', 'Humidity %'],
  ['tvocPpb', 'TVOC ppb'],
  ['co2eqPpm', 'CO₂e ppm'],
  ['coPpm', 'CO ppm'],
];
const commandResponseLabels = { confirm: 'Confirm', refuse: 'Refuse or fail', ignore: 'Ignore' };

export function renderPairedDeviceCard(device: SimulatedDevice, { name, room }: PairedDevice) {
  const isAlarming = device.activeHazards.size > 0;
  const { serial } = device.identity;
  const silenceRequest = { method: 'POST', url: `${getDeviceUrl(device)}/local-silence` } as const;
  return html`<article class="card ${isAlarming && 'alarming'}" aria-label="${serial}">
    <header>
      <div>
        <h3>${room} · ${name}</h3>
        <p class="caption">${device.hardware.label} · ${serial}</p>
      </div>
      ${renderStatus(device)}
    </header>
    <div class="row">
      ${device.hardware.hazards.map((hazard) => renderHazardControls(device, hazard))}
      ${isAlarming && renderButton('Silence at the device', silenceRequest, 'warning')}
    </div>
    <details id="readings-${serial}">
      <summary>Readings</summary>
      ${renderReadingControls(device)}
    </details>
    <details id="health-${serial}">
      <summary>Health and commands</summary>
      ${renderHealthControls(device)}
    </details>
  </article>`;
}

function renderStatus({ settings, activeHazards }: SimulatedDevice) {
  if (!settings.isConnected) return renderBadge('Disconnected', 'neutral');
  return activeHazards.size > 0 ? renderBadge('Alarming', 'danger') : renderBadge('Online', 'good');
}

function renderHazardControls(device: SimulatedDevice, hazard: Hazard) {
  const { label, tone } = hazardStyles[hazard];
  const url = `${getDeviceUrl(device)}/hazards/${hazard}`;
  const request = { method: 'PUT', url } as const;
  const isActive = device.activeHazards.has(hazard);
  const clearButton = renderButton(`Clear ${label}`, { method: 'DELETE', url }, 'good');
  if (hazard !== 'co')
    return isActive ? clearButton : renderButton(`Raise ${label}`, request, tone);

  const coPpm = isActive ? device.getMeasurements().coPpm : DEFAULT_CO_ALARM_PPM;
  const submit = { label: isActive ? 'Set level' : 'Raise CO', request, tone };
  return [renderForm(renderNumberField('CO ppm', 'coPpm', coPpm), submit), isActive && clearButton];
}

function renderReadingControls(device: SimulatedDevice) {
  const { baseline } = device.hardware;
  const fields = measureLabels
    .filter(([measure]) => measure in baseline)
    .map(([measure, label]) =>
      renderNumberField(
        label,
        measure,
        device.settings.fixedMeasurements[measure],
        String(device.sensorMeasurements[measure]),
      ),
    );
  const renderEpisodeButton = (episode: Episode, label: string) =>
    renderButton(
      `${EPISODE_MINUTES} min of ${label}`,
      { method: 'POST', url: `${getDeviceUrl(device)}/episodes/${episode}` },
      episode === 'normalAir' ? 'good' : 'warning',
    );
  const request = createSettingsRequest(device);
  return html`${renderForm(fields, { label: 'Hold values', request, bodyKey: 'fixedMeasurements' })}
    <div class="row">
      ${'tvocPpb' in baseline && renderEpisodeButton('poorAir', 'poor air')}
      ${'coPpm' in baseline && renderEpisodeButton('elevatedCo', 'elevated CO')}
      ${'coPpm' in baseline && renderEpisodeButton('normalAir', 'normal air')}
      ${renderButton('Release values', createSettingsRequest(device, { fixedMeasurements: {} }))}
    </div>`;
}

function renderHealthControls(device: SimulatedDevice) {
  const { batteryPct, rssi, onMainsPower, faults, isConnected } = device.settings;
  const hasFault = faults.length > 0;
  const renderToggle = (label: string, update: Partial<DeviceSettings>) =>
    renderButton(label, createSettingsRequest(device, update));
  const fields = [
    renderNumberField('Battery %', 'batteryPct', batteryPct),
    renderNumberField('Signal dBm', 'rssi', rssi),
  ];
  const commandOptions = commandResponses.map((commandResponse) => ({
    label: commandResponseLabels[commandResponse],
    isSelected: commandResponse === device.settings.commandResponse,
    request: createSettingsRequest(device, { commandResponse }),
  }));
  return html`${renderForm(fields, { label: 'Set', request: createSettingsRequest(device) })}
    <div class="row">
      ${renderToggle(hasFault ? 'Clear fault' : 'Report fault', { faults: hasFault ? [] : ['sensor'] })}
      ${renderToggle(isConnected ? 'Disconnect' : 'Reconnect', { isConnected: !isConnected })}
      ${renderButton('Offline for 1 hour', { method: 'POST', url: `${getDeviceUrl(device)}/outage` })}
      ${
        device.hardware.isMainsPowered &&
        renderToggle(onMainsPower ? 'Unplug' : 'Plug in', { onMainsPower: !onMainsPower })
      }
    </div>
    <div class="row">
      ${renderSelect('Silence and Test', commandOptions)} ${renderProvisioningSelect(device)}
    </div>`;
}
