import { momentEditSchema, newMomentSchema } from '@dancecard/domain/timeline';
import { planRoutes } from '../music/planRoutes';
import type { Route } from '../platform/route';
import { addMoment, deleteMoment, editMoment } from './moments';

export const timelineRoutes: Route[] = planRoutes('timeline', {
  newSchema: newMomentSchema,
  editSchema: momentEditSchema,
  add: addMoment,
  edit: editMoment,
  remove: deleteMoment,
});
