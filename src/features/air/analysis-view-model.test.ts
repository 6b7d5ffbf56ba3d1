import type { ThermalComfort } from '@/models';
import { buildMoldRisk } from '@dev/in-memory-api/air-builders';

import { getComfortView, getMoldView, listMoldFacts } from './analysis-view-model';

describe('mold risk', () => {
  it('says how many hours were damp, when, and what to do', () => {
    expect(getMoldView(buildMoldRisk({ dampestPeriod: 'night' }), 72, true).description).toBe(
      'Damp for 27 of the last 72 hours, mostly overnight. Leave the door ajar at night and air the room each morning.',
    );
  });

  it('counts only the measured hours if some have no data', () => {
    expect(getMoldView(buildMoldRisk(), 50, true).description).toMatch(
      /^Damp for 27 of the 50 hours measured\./,
    );
  });

  it('gives the urgent advice for a high risk whatever the time of day', () => {
    const risk = buildMoldRisk({ band: 'high', dampestPeriod: 'night' });

    expect(getMoldView(risk, 72, true).description).toContain('Dry the room out today');
  });

  it('greys a low risk that is not confirmed', () => {
    expect(getMoldView(buildMoldRisk({ band: 'low' }), 72, false).tone).toBe('neutral');
  });

  it('lists neither a time nor a trend that the data does not support', () => {
    expect(listMoldFacts(buildMoldRisk({ dampHourCount: 0 }), 72)).toEqual([
      { title: 'Damp hours', value: '0 of 72' },
    ]);
  });
});

describe('thermal comfort', () => {
  const comfort: ThermalComfort = { comfortable: true, causes: [], tempC: 20, humidityPct: 46 };

  it('names both causes, temperature first, with advice for each', () => {
    const view = getComfortView(
      { ...comfort, comfortable: false, causes: ['tooCold', 'tooHumid'] },
      true,
      'celsius',
    );

    expect(view).toMatchObject({
      title: 'Too cold and too humid',
      advice: expect.stringMatching(/heating.*dehumidifier/),
    });
  });

  it('gives the temperature in the chosen unit', () => {
    expect(getComfortView(comfort, true, 'fahrenheit').detail).toBe('68.0 °F and 46% humidity');
  });

  it('is not known without current values', () => {
    expect(getComfortView(undefined, true, 'celsius')).toMatchObject({
      tone: 'neutral',
      title: 'Not known',
    });
  });
});
