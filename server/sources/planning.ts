import type {Bounds, Outline} from '@lopin/domain/geo';
import type {PlanningRuleKind} from '@lopin/domain/planning';
import {readRules} from './planningRules';
import {createPlanningWfs} from './planningWfs';
import {readZoning} from './planningZoning';
import {LIMIT_SHARES} from './providerQueue';

/** The Géoportail de l'urbanisme, through its WFS. */
export const createPlanning = (
  baseUrl: string,
  limitShare = LIMIT_SHARES.requests,
) => {
  const find = createPlanningWfs(baseUrl, limitShare);
  return {
    /** `bounds` must hold every plot of the municipality. */
    zoningOf: (communeCode: string, bounds: Bounds, signal?: AbortSignal) =>
      readZoning(find, communeCode, bounds, signal),
    rulesOn: (kind: PlanningRuleKind, plot: Outline, signal?: AbortSignal) =>
      readRules(find, kind, plot, signal),
  };
};
