import type {Plot} from '@lopin/domain/plot';
import {plotHeading, plotName} from '@lopin/domain/wording/plotHeading';
import {useFormat, useLanguage} from '../../i18n/useLanguage';
import PlotCard from '../../ui/PlotCard';
import type {DeleteAction} from './SwipeToDelete';

type Props = DeleteAction & {
  cadastralRef: string;
  /** Null for a plot saved on another phone, until its sheet has been fetched. */
  plot: Plot | null;
  /** When it was saved or viewed. */
  instant: string;
  onPress: () => void;
};

const PlotRow = ({cadastralRef, plot, instant, ...card}: Props) => {
  const language = useLanguage();
  const format = useFormat();
  const {title, subtitle} = plot
    ? plotHeading(plot, language)
    : {title: plotName(cadastralRef, language), subtitle: cadastralRef};
  const date = format.shortDate(instant);
  return (
    <PlotCard
      {...card}
      outline={plot?.geometry ?? null}
      title={title}
      lines={[subtitle, plot ? `${format.area(plot.areaM2)} · ${date}` : date]}
    />
  );
};

export default PlotRow;
