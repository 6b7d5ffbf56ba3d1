import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { useServices } from '../services';
import { useApi, type Api } from './use-api';
import { useFeedback } from '../interaction/use-feedback';

function useCsvExport(subject: string, downloadCsv: (api: Api) => Promise<string>) {
  const api = useApi();
  const { sharing } = useServices();
  const { showError } = useFeedback();

  return useMutation({
    mutationFn: async () => {
      const fileName = `larum-${subject}-${format(new Date(), 'yyyy-MM-dd')}.csv`;
      await sharing.shareCsv(fileName, await downloadCsv(api));
    },
    onError: showError,
  });
}

/** Hands a home's alert history to the share sheet as a CSV file. */
export function useEventExport(homeId: string) {
  return useCsvExport('alerts', (api) =>
    api.sendRequest('GET /v1/homes/{homeId}/events/export', { path: { homeId } }),
  );
}

/** Hands a device's readings to the share sheet as a CSV file. */
export function useReadingExport(deviceId: string) {
  return useCsvExport('readings', (api) =>
    api.sendRequest('GET /v1/devices/{deviceId}/readings/export', { path: { deviceId } }),
  );
}
