import { getBandWarning, wifiSchema } from './wifi-form';

describe('getBandWarning', () => {
  it.each(['MapleStreet_5G', 'NETGEAR45-5G', 'Home 5 GHz', 'home5ghz', '5G-Guest'])(
    'warns about the name %s',
    (ssid) => {
      expect(getBandWarning(ssid, undefined)).toBe('name');
    },
  );

  it.each(['MapleStreet', 'Home_2.4G', 'Flat 25G', '5Guys'])('accepts the name %s', (ssid) => {
    expect(getBandWarning(ssid, undefined)).toBeUndefined();
  });

  it('warns about the frequency of the current network', () => {
    expect(getBandWarning('Home', { ssid: 'Home', frequencyMhz: 5_180 })).toBe('frequency');
  });

  it('trusts a 2.4 GHz frequency over the name', () => {
    expect(getBandWarning('Home_5G', { ssid: 'Home_5G', frequencyMhz: 2_437 })).toBeUndefined();
  });

  it('ignores the frequency of a different network', () => {
    expect(getBandWarning('Home', { ssid: 'Home_5G', frequencyMhz: 5_180 })).toBeUndefined();
  });
});

describe('wifiSchema', () => {
  it('trims neither the SSID nor the password', () => {
    const credentials = { ssid: ' Home ', password: ' secret ' };

    expect(wifiSchema.parse(credentials)).toEqual(credentials);
  });

  it('accepts an open network', () => {
    expect(wifiSchema.safeParse({ ssid: 'Home', password: '' }).success).toBe(true);
  });

  it.each([
    [16, true],
    [17, false],
  ])('limits an SSID of %i two-byte characters to 32 bytes', (length, expected) => {
    expect(wifiSchema.safeParse({ ssid: 'д'.repeat(length), password: '' }).success).toBe(expected);
  });
});
