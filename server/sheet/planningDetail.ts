import {PLANNING_RULE_KINDS, type PlanningRule} from '@lopin/domain/planning';
import {
  asMissing,
  days,
  retrievedAt,
  statusOfList,
  UNAVAILABLE,
  type ContextStores,
  type Reader,
} from './reading';

export const planningDetailReader = ({
  cache,
  sources,
  log,
}: ContextStores): Reader<'planningDetail'> => {
  const rules = cache.answers<PlanningRule[]>('planningRules', days(7));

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
