import dayjs from 'dayjs';
import { getNow, getServices } from '../../services/appServices';
import { generateJsonExport, type JsonExportContext } from '../../services/jsonExport';
import { listUnsyncedRows } from '../../services/unsyncedRows';
import { getSession } from '../../stores/account/accountSession';
import { getPendingChanges } from '../../stores/account/profileUpdates';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { buildCsvExport } from './csvExport';

function buildJsonExport(context: JsonExportContext): AsyncIterable<string> {
  const { training, history } = getSession();
  const { fileStore } = getServices();
  return generateJsonExport({
    ...context,
    unsyncedRows: listUnsyncedRows({ training, fileStore, measurements: history.measurements }),
    unsyncedProfile: getPendingChanges(),
  });
}

const EXPORT_FORMATS = {
  csv: { baseName: 'rackmates-workouts', mimeType: 'text/csv', buildText: buildCsvExport },
  json: { baseName: 'rackmates-data', mimeType: 'application/json', buildText: buildJsonExport },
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
