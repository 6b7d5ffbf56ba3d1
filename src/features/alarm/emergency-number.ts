// Mobile networks route 112 to the local emergency service in most of the world.
const DEFAULT_NUMBER = '112';

/** The regions whose fire service has another number, as ISO 3166-1 alpha-2 codes. */
const regionsByNumber = {
  '000': ['AU'],
  '102': ['IL'],
  '111': ['NZ'],
  '114': ['VN'],
  '116': ['PE'],
  '119': ['CN', 'JP', 'KR', 'TW'],
  '123': ['CO'],
  '132': ['CL'],
  '193': ['BR'],
  '199': ['TH'],
  '911': ['AR', 'AS', 'CA', 'CR', 'DO', 'EC', 'GU', 'MP', 'MX', 'PH', 'PR', 'US', 'UY', 'VI'],
  '995': ['SG'],
  '997': ['AE'],
  '998': ['SA'],
  '999': ['BD', 'GB', 'HK', 'KE', 'MY', 'QA'],
};

export function getEmergencyNumber(regionCode: string | undefined): string {
  const entry = Object.entries(regionsByNumber).find(([, regions]) =>
    regions.includes(regionCode ?? ''),
  );
  return entry?.[0] ?? DEFAULT_NUMBER;
}
