import { buildDevice } from './builders';
import {
  acceptRequest,
  appendRecord,
  filterByHome,
  getById,
  removeById,
  type RouteHandlers,
} from './handlers';

export const deviceRoutes = {
  'GET /v1/homes/{homeId}/status': ({ path: { homeId } }, { devices, homeStatus }) => ({
    homeId,
    level: 'good',
    problems: [],
    workingDeviceCount: filterByHome(devices, homeId).length,
    ...homeStatus,
  }),
  'POST /v1/homes/{homeId}/serial-checks': ({ body }) => body,
  'GET /v1/homes/{homeId}/devices': ({ path }, { devices }) => ({
    items: filterByHome(devices, path.homeId),
  }),
  'POST /v1/homes/{homeId}/devices': ({ path, body }, records) => {
    records.devices = records.devices.filter(({ serial }) => serial !== body.serial);
    const device = buildDevice(body.model, {
      ...path,
      ...body,
      state: 'pairing',
      level: 'inactive',
      lastSeenAt: undefined,
    });
    return { device: appendRecord(records.devices, device), pairingToken: 'test-pairing-token' };
  },
  'GET /v1/devices/{deviceId}': ({ path }, { devices }) => getById(devices, path.deviceId),
  'PATCH /v1/devices/{deviceId}': ({ path, body }, { devices }) =>
    Object.assign(getById(devices, path.deviceId), body),
  'DELETE /v1/devices/{deviceId}': ({ path }, { devices }) => removeById(devices, path.deviceId),
  'GET /v1/homes/{homeId}/test-eligibility': ({ path }, { devices, testRefusals }) => ({
    items: filterByHome(devices, path.homeId)
      .filter(({ capabilities }) => capabilities.testable)
      .map(({ id }) => ({ deviceId: id, canTest: !testRefusals[id], refusal: testRefusals[id] })),
  }),
  'POST /v1/homes/{homeId}/checkups': acceptRequest,
} satisfies Partial<RouteHandlers>;
