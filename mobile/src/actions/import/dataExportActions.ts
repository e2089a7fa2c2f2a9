import dayjs from 'dayjs';
import { getNow, getServices } from '../../services/appServices';
import { generateJsonExport } from '../../services/jsonExport';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { buildCsvExport } from './csvExport';

const EXPORT_FORMATS = {
  csv: { baseName: 'rackmates-workouts', mimeType: 'text/csv', buildText: buildCsvExport },
  json: { baseName: 'rackmates-data', mimeType: 'application/json', buildText: generateJsonExport },
};

export async function shareDataExport(format: keyof typeof EXPORT_FORMATS): Promise<void> {
  const { baseName, mimeType, buildText } = EXPORT_FORMATS[format];
  const { apiClient, fileStore, shareGateway } = getServices();
  const now = getNow();
  const text = await buildText({ ...useWorkoutsStore.getState(), apiClient, now });
  const fileName = `${baseName}-${dayjs(now).format('YYYY-MM-DD')}.${format}`;
  const uri = await fileStore.writeTemporaryText(fileName, text);
  await shareGateway.shareFile({ uri, fileName, mimeType });
}
