import {toLetter, type PageReader} from './embedded';

/** For sites that print the whole scale and mark the home's class on it. */
const readMarked =
  (energy: string, ghg: string): PageReader =>
  $ => ({
    facts: {
      energyClass: toLetter($(energy).first().text()),
      ghgClass: toLetter($(ghg).first().text()),
    },
  });

export const readPap = readMarked(
  '.energy-indice li.active',
  '.ges-indice li.active',
);

export const readParuvendu = readMarked(
  '.DPE_consEnerNote',
  '.DPE_effSerreNote',
);
