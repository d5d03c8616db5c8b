import type {PlanningDetail} from '@lopin/domain/planning';
import {wordPlanningDetail} from '@lopin/domain/wording/planningDetail';
import {useLanguage} from '../../../i18n/useLanguage';
import Group from '../parts/Group';
import Notes from '../parts/Notes';

type Props = {data: PlanningDetail};

const PlanningDetailSection = ({data}: Props) => {
  const {groups, notes} = wordPlanningDetail(data, useLanguage());
  return (
    <>
      <Notes notes={notes} />
      {groups.map(group => (
        <Group key={group.heading} {...group} />
      ))}
    </>
  );
};

export default PlanningDetailSection;
