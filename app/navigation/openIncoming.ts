import type {Incoming} from '../services/device/Device';
import {readAppLink} from './readAppLink';
import {openScreen} from './rootNavigation';

export const openIncoming = (incoming: Incoming) => {
  const target =
    incoming.kind === 'link' ? readAppLink(incoming.url) : incoming;
  if (target?.kind === 'plot') {
    openScreen('PlotSheet', {cadastralRef: target.cadastralRef});
  } else if (target) {
    openScreen('ShareIntake', {listing: target.listing});
  }
};
