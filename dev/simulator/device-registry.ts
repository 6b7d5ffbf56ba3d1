import { type DeviceIdentity, type DeviceModel, deviceModelValues } from '@/models/api-schema';

import type { Clock } from './clock';
import { devServer } from './dev-server-client';
import { createDeviceCloud, isUnpairedError } from './device-cloud-client';
import { runSchedule } from './device-schedule';
import { generateSerial } from './hardware';
import { SimulatedDevice } from './simulated-device';

/** Every simulated device, by serial. A paired device is one whose schedule is running. */
export class DeviceRegistry {
  private readonly devices = new Map<string, SimulatedDevice>();
  private readonly schedules = new Map<SimulatedDevice, AbortController>();
  private readonly offeredDevices = new Map<DeviceModel, SimulatedDevice>();

  constructor(private readonly clock: Clock) {}

  findDevice(serial: string) {
    return this.devices.get(serial);
  }

  createDevice(model: DeviceModel, serial = generateSerial(model)) {
    const getTime = () => this.clock.getTime();
    const device = new SimulatedDevice({ serial, model }, createDeviceCloud(serial), getTime);
    this.devices.set(serial, device);
    return device;
  }

  /** A serial that is typed in for another model replaces the device that had it. */
  findOrCreateDevice({ serial, model }: DeviceIdentity) {
    const device = this.findDevice(serial);
    if (device?.identity.model === model) return device;
    if (device) this.removeDevice(device);
    return this.createDevice(model, serial);
  }

  isPaired(device: SimulatedDevice) {
    return this.schedules.has(device);
  }

  /** One unpaired device of every model. A device that has been paired is replaced by a new one. */
  listOfferedDevices() {
    return deviceModelValues.map((model) => {
      const device = this.offeredDevices.get(model) ?? this.createDevice(model);
      this.offeredDevices.set(model, device);
      return device;
    });
  }

  /** Resumes the devices that the database has, so the simulator needs no storage of its own. */
  async restorePairedDevices() {
    for (const stored of await devServer.listPairedDevices()) {
      const device = this.findOrCreateDevice(stored);
      device.settings.batteryPct = stored.batteryPct ?? device.settings.batteryPct;
      device.settings.rssi = stored.rssi ?? device.settings.rssi;
      device.sensorMeasurements = stored.measurements;
      await this.connectDevice(device);
    }
  }

  async connectDevice(device: SimulatedDevice, pairingToken?: string) {
    device.settings.isConnected = true;
    await device.checkIn(pairingToken);
    if (this.isPaired(device)) return;
    const controller = new AbortController();
    this.withdrawOffer(device);
    this.devices.set(device.identity.serial, device);
    this.schedules.set(device, controller);
    void runSchedule(device, controller.signal, (error) => this.handleError(device, error));
  }

  async checkInPairedDevices() {
    await Promise.all(
      [...this.schedules.keys()].map((device) =>
        device.checkIn().catch((error: unknown) => this.handleError(device, error)),
      ),
    );
  }

  private handleError(device: SimulatedDevice, error: unknown) {
    if (isUnpairedError(error)) this.removeDevice(device);
    else console.error(`device ${device.identity.serial}: ${String(error)}`);
  }

  private removeDevice(device: SimulatedDevice) {
    this.schedules.get(device)?.abort();
    this.schedules.delete(device);
    this.devices.delete(device.identity.serial);
    this.withdrawOffer(device);
  }

  private withdrawOffer(device: SimulatedDevice) {
    const { model } = device.identity;
    if (this.offeredDevices.get(model) === device) this.offeredDevices.delete(model);
  }
}
