import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import { measurementRoutes } from '@rackmates/core/models/measurements';
import type { Router } from '../../infrastructure/http/router';
import type { MeasurementsService } from './service';

export function registerMeasurementsRoutes(
  { addRoute }: Router,
  { measurements }: { measurements: MeasurementsService },
): void {
  addRoute(measurementRoutes.saveMeasurements, async ({ userId, body }) => ({
    measurements: await measurements.saveMeasurements(userId, body.changes),
  }));
  addRoute(changeFeedRoutes.listMeasurementChanges, ({ userId, query }) =>
    measurements.listChanges(userId, query),
  );
}
