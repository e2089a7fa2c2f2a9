import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import { measurementRoutes } from '@rackmates/core/models/measurements';
import { mediaRoutes, mediaSizeSchema } from '@rackmates/core/models/media';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { buildGoal, buildMeasurement } from '../../factories/body';
import { AUTHOR, defineCase, SIGNED_IN } from './requestCase';

const { goal: goalEntity, progressPhoto: photoEntity } = PERSONAL_ENTITIES;

export const BODY_CASES = [
  defineCase(measurementRoutes.saveMeasurements, SIGNED_IN, () => ({
    body: { changes: [buildMeasurement({ metric: 'chest' })] },
  })),
  defineCase(changeFeedRoutes.listMeasurementChanges, SIGNED_IN, () => ({
    query: { afterRevision: 0, cursor: '1000' },
  })),

  ...mediaSizeSchema.options.map((size) =>
    defineCase(
      mediaRoutes.getMedia,
      AUTHOR,
      ({ progressPhoto }) => ({ params: { mediaId: progressPhoto.id }, query: { size } }),
      { variant: `a progress photo in size ${size}`, refusalStatus: 404 },
    ),
  ),
  defineCase(
    photoEntity.saveRoute,
    AUTHOR,
    ({ progressPhoto: { id, ...body } }) => ({ params: { id }, body }),
    { refusalStatus: 404 },
  ),

  // An id belongs to one user's collection, so the author's id addresses another entity of anyone else.
  defineCase(photoEntity.deleteRoute, SIGNED_IN, ({ progressPhoto }) => ({
    params: { id: progressPhoto.id },
  })),
  defineCase(goalEntity.saveRoute, SIGNED_IN, ({ goal }) => {
    const { id, ...body } = buildGoal({ id: goal.id });
    return { params: { id }, body };
  }),
  defineCase(goalEntity.deleteRoute, SIGNED_IN, ({ goal }) => ({ params: { id: goal.id } })),
];
