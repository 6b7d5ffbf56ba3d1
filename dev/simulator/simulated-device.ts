import { setTimeout as sleep } from 'node:timers/promises';

import { subMinutes } from 'date-fns/subMinutes';

import type { DeviceCommand, DeviceIdentity, Hazard, HeartbeatPayload } from '@/models/api-schema';

import type { DeviceCloud, Message } from './device-cloud-client';
import { hardwareByModel, type Measurements } from './hardware';
import type { DeviceSettings, Episode } from './schemas';
import { driftMeasurements } from './sensors';

const FIRMWARE_VERSION = '2.4.1';
const FREEZE_ALARM_TEMP_C = 2;
export const EPISODE_MINUTES = 10;

const measurementsByEpisode: Record<Episode, Measurements> = {
  poorAir: { tvocPpb: 920, co2eqPpm: 1480 },
  elevatedCo: { coPpm: 45 },
  normalAir: {},
};
const refusalReasonByCommand = { silence: 'denseSmoke', test: 'sirenFault' };

/** The state and the messages of one device. `runSchedule` decides when they are sent. */
export class SimulatedDevice {
  readonly hardware;
  readonly activeHazards = new Set<Hazard>();
  settings: DeviceSettings = {
    batteryPct: 100,
    rssi: -52,
    onMainsPower: true,
    faults: [],
    isConnected: true,
    commandResponse: 'confirm',
    commandDelayMs: 1500,
    provisioningOutcome: 'success',
    fixedMeasurements: {},
  };
  sensorMeasurements: Measurements;
  private coAlarmPpm?: number;

  constructor(
    readonly identity: DeviceIdentity,
    readonly cloud: DeviceCloud,
    private readonly getTime: () => Date,
  ) {
    this.hardware = hardwareByModel[identity.model];
    this.sensorMeasurements = this.hardware.baseline;
  }

  getMeasurements(): Measurements {
    const measurements = { ...this.sensorMeasurements, ...this.settings.fixedMeasurements };
    // A reading must not contradict an active alarm.
    if (this.activeHazards.has('co')) measurements.coPpm = this.coAlarmPpm;
    if (this.activeHazards.has('freeze')) measurements.tempC = FREEZE_ALARM_TEMP_C;
    return measurements;
  }

  async checkIn(pairingToken?: string) {
    await this.sendHeartbeat({ pairingToken });
    await this.sendReading();
  }

  async sendHeartbeat(extraFields?: HeartbeatPayload) {
    const { batteryPct, rssi, onMainsPower, faults } = this.settings;
    const payload = {
      firmware: FIRMWARE_VERSION,
      batteryPct,
      rssi,
      faults,
      onMainsPower: this.hardware.isMainsPowered ? onMainsPower : undefined,
      activeHazards: [...this.activeHazards],
      ...extraFields,
    };
    await this.sendMessage({ type: 'heartbeat', payload });
  }

  async sendReading(ts?: Date) {
    this.sensorMeasurements = driftMeasurements(this.sensorMeasurements, this.hardware.baseline);
    await this.sendMessage({ type: 'reading', payload: this.getMeasurements() }, ts);
  }

  async raiseHazard(hazard: Hazard, coPpm?: number) {
    this.activeHazards.add(hazard);
    if (hazard === 'co') this.coAlarmPpm = coPpm;
    await this.sendAlarm(hazard);
    await this.sendReading();
  }

  async clearHazard(hazard: Hazard) {
    this.activeHazards.delete(hazard);
    await this.sendMessage({ type: 'clear', payload: { hazard } });
    await this.sendReading();
  }

  async repeatAlarms(silencedLocally?: true) {
    for (const hazard of this.activeHazards) await this.sendAlarm(hazard, silencedLocally);
  }

  /** Sends back-dated readings, one per minute, and then stays at their level. */
  async sendEpisode(episode: Episode) {
    this.settings.fixedMeasurements = measurementsByEpisode[episode];
    const now = this.getTime();
    for (let minutesAgo = EPISODE_MINUTES; minutesAgo >= 0; minutesAgo--) {
      await this.sendReading(subMinutes(now, minutesAgo));
    }
  }

  async answerCommand(command: DeviceCommand) {
    const { commandResponse, commandDelayMs } = this.settings;
    if (commandResponse === 'ignore') return;
    await sleep(commandDelayMs);
    const ok = commandResponse === 'confirm';
    const reason = ok ? undefined : refusalReasonByCommand[command.type];
    await this.sendHeartbeat({ commandResult: { commandId: command.id, ok, reason } });
  }

  private async sendAlarm(hazard: Hazard, silencedLocally?: true) {
    const coPpm = hazard === 'co' ? this.coAlarmPpm : undefined;
    await this.sendMessage({ type: 'alarm', payload: { hazard, coPpm, silencedLocally } });
  }

  private async sendMessage(message: Message, ts = this.getTime()) {
    if (this.settings.isConnected) await this.cloud.postMessage(message, ts);
  }
}
