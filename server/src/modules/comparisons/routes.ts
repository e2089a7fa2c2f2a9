import { comparisonRoutes } from '@rackmates/core/models/comparisons';
import type { Router } from '../../infrastructure/http/router';
import type { ComparisonsService } from './service';

export function registerComparisonsRoutes(
  { addRoute }: Router,
  { comparisons }: { comparisons: ComparisonsService },
): void {
  addRoute(comparisonRoutes.listLiftChanges, (input) =>
    comparisons.listLiftChanges(input.userId, input),
  );
  addRoute(comparisonRoutes.listSharedExercises, (input) =>
    comparisons.listSharedExercises(input.userId, input),
  );
  addRoute(comparisonRoutes.getExerciseComparison, (input) =>
    comparisons.getExerciseComparison(input.userId, input),
  );
}
