import { hazardValues, type Hazard } from './api-schema';

export function isHazard(type: string): type is Hazard {
  return hazardValues.some((hazard) => hazard === type);
}
