import {PLANNING_RULE_KINDS, type PlanningRule} from '@lopin/domain/planning';
import {milliseconds} from 'date-fns/milliseconds';
import {
  asMissing,
  retrievedAt,
  statusOfList,
  UNAVAILABLE,
  type ContextStores,
  type Reader,
} from './reading';

const MAX_AGE_MS = milliseconds({days: 7});

export const planningDetailReader = ({
  cache,
  sources,
  log,
}: ContextStores): Reader<'planningDetail'> => {
  const rules = cache.answers<PlanningRule[]>('planningRules', MAX_AGE_MS);

  return async (plot, signal) => {
    const byKind = await Promise.all(
      PLANNING_RULE_KINDS.map(kind =>
        rules(
          `${plot.cadastralRef}/${kind}`,
          wanted => sources.planning.rulesOn(kind, plot.geometry, wanted),
          signal,
        ).catch(asMissing(log)),
      ),
    );
    const answers = byKind.filter(answer => answer !== null);
    const items = answers.flatMap(({value}) => value);
    const failed = PLANNING_RULE_KINDS.filter((_, index) => !byKind[index]);
    if (items.length === 0 && failed.length > 0) {
      return UNAVAILABLE;
    }
    return {
      status: statusOfList(items),
      data: {items, failed},
      ...retrievedAt(...answers.map(({fetchedAt}) => fetchedAt)),
    };
  };
};
