import { recordRoutes } from '@rackmates/core/models/records';
import type { Router } from '../../infrastructure/http/router';
import type { PersonalRecordsService } from './service';

export function registerPersonalRecordsRoutes(
  { addRoute }: Router,
  { personalRecords }: { personalRecords: PersonalRecordsService },
): void {
  addRoute(recordRoutes.getRecords, ({ userId }) => personalRecords.getRecords(userId));
}
