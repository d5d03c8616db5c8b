import type {Plot} from '@lopin/domain/plot';
import {plotHeading, plotName} from '@lopin/domain/wording/plotHeading';
import {useFormat, useLanguage} from '../../i18n/useLanguage';
import {useAppNavigation} from '../../navigation/routes';
import PlotCard from '../../ui/PlotCard';
import type {DeleteAction} from './SwipeToDelete';

type Props = DeleteAction & {
  cadastralRef: string;
  /** Null for a plot saved on another phone, until its sheet has been fetched. */
  plot: Plot | null;
  when: string;
};

const PlotRow = ({cadastralRef, plot, when, ...deleteAction}: Props) => {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const format = useFormat();
  const {title, subtitle} = plot
    ? plotHeading(plot, language)
    : {title: plotName(cadastralRef, language), subtitle: cadastralRef};
  return (
    <PlotCard
      {...deleteAction}
      outline={plot?.geometry ?? null}
      title={title}
      lines={[subtitle, plot ? `${format.area(plot.areaM2)} · ${when}` : when]}
      onPress={() => navigation.navigate('PlotSheet', {cadastralRef})}
    />
  );
};

export default PlotRow;
