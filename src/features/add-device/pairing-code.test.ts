import { parsePairingCode } from './pairing-code';

it.each([
  'larum://pair?serial=CQ7K2M9X4T1B&model=coIaq',
  'larum://pair?model=coIaq&batch=7&serial=CQ7K2M9X4T1B\n',
])('reads the serial and model of %j', (text) => {
  expect(parsePairingCode(text)).toEqual({ serial: 'CQ7K2M9X4T1B', model: 'coIaq' });
});

it.each([
  '',
  'WIFI:S:Home;T:WPA;P:secret;;',
  'https://example.com/pair?serial=CQ7K2M9X4T1B&model=coIaq',
  'larum://pair?model=coIaq',
  'larum://pair?serial=CQ7K2M9X4T1B&model=toaster',
])('rejects %j', (text) => {
  expect(parsePairingCode(text)).toBeUndefined();
});
