import {shortRef} from '../cadastralRef';
import type {Language} from '../language';

/** A Plot, or any row that knows its street. */
type NamedPlot = {
  cadastralRef: string;
  communeName: string;
  street?: string | null;
  addresses?: {street: string}[] | null;
};

const PLOT = {en: 'Plot', fr: 'Parcelle'};

/** "Plot AO 18". */
export const plotName = (cadastralRef: string, language: Language) =>
  `${PLOT[language]} ${shortRef(cadastralRef)}`;

/** A plot goes by its address, or else by its reference. */
export const plotHeading = (plot: NamedPlot, language: Language) => {
  const name = plotName(plot.cadastralRef, language);
  const street = plot.street ?? plot.addresses?.[0]?.street;
  return street
    ? {
        title: street,
        subtitle: `${plot.communeName} · ${name.replace(/ /g, '\u00a0')}`,
      }
    : {title: name, subtitle: plot.communeName};
};
