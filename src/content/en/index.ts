import { account } from './account';
import { addDevice } from './add-device';
import { air } from './air';
import { alarm } from './alarm';
import { auth } from './auth';
import { camera } from './camera';
import { checkup } from './checkup';
import { common } from './common';
import { contacts } from './contacts';
import { dashboard } from './dashboard';
import { device } from './device';
import { deviceStatus } from './device-status';
import { errors } from './errors';
import { failure } from './failure';
import { history } from './history';
import { homes } from './homes';
import { measures } from './measures';
import { members } from './members';
import { readiness } from './readiness';
import { reports } from './reports';
import { settings } from './settings';
import { subscription } from './subscription';

export const en = {
  account,
  addDevice,
  air,
  alarm,
  auth,
  camera,
  checkup,
  common,
  contacts,
  dashboard,
  device,
  deviceStatus,
  errors,
  failure,
  history,
  homes,
  measures,
  members,
  readiness,
  reports,
  settings,
  subscription,
} as const;
