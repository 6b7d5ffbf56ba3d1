import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import { useNow } from '@/application/lifecycle/use-now';
import { useAirSummaryQuery } from '@/application/queries/air-queries';
import { useLatestReading } from '@/application/queries/device-queries';
import { Card, Grid } from '@/design-system';
import type { Device } from '@/models';

import { MeasureReadout } from './measure-readout';
import { MeasureSheet } from './measure-sheet';
import { listMeasureViews, type TileMeasure } from './measure-view-model';
import { useDeviceConfidence } from './use-device-confidence';

/** A tile for each measure of `device` except carbon monoxide. A tile opens its explanation. */
export function MeasureTiles({ device }: { device: Device }) {
  const reading = useLatestReading(device);
  const { data: summary } = useAirSummaryQuery(device.id);
  const { canSayGood } = useDeviceConfidence(device);
  const unit = useTemperatureUnit();
  const now = useNow();
  // The measure outlives `isOpen`, so that the sheet keeps its content while it fades out.
  const [sheet, setSheet] = useState<{ measure?: TileMeasure; isOpen: boolean }>({ isOpen: false });

  const views = listMeasureViews(
    device.capabilities.measures,
    { reading, summary, canSayGood, unit },
    now,
  );
  const explainedView = views.find(({ measure }) => measure === sheet.measure);
  const tiles = views.map((view) => (
    <Card
      key={view.measure}
      label={view.spokenLabel}
      onPress={() => setSheet({ measure: view.measure, isOpen: true })}
      style={views.length > 1 && styles.gridTile}
    >
      <MeasureReadout title={view.name} view={view} />
    </Card>
  ));

  return (
    <>
      {tiles.length > 1 ? <Grid>{tiles}</Grid> : tiles}
      {explainedView && (
        <MeasureSheet
          view={explainedView}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gridTile: { flexGrow: 1 },
});
