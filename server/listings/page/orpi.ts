import {toNumber} from '../clues';
import {dig, parseJson, toPin, toText, type PageReader} from './embedded';

/** Its classes are indexes whose first step is not known, so the letters come from the text. */
export const readOrpi: PageReader = $ => {
  const attribute = (name: string) => parseJson($(`[${name}]`).attr(name));
  const estate = attribute('data-estate');
  if (!estate) {
    return undefined;
  }
  return {
    facts: {
      postcode: dig(estate, 'zipCode'),
      pin: toPin(dig(estate, 'latitude'), dig(estate, 'longitude'), null),
      livingAreaM2: toNumber(dig(estate, 'liveableSurface')),
      landAreaM2: toNumber(
        dig(attribute('data-eulerian-action'), 'surfaceTerrain'),
      ),
      consumptionKwhM2Year: toNumber(dig(estate, 'consumptionValue')),
      emissionsKgCo2M2Year: toNumber(dig(estate, 'emissionValue')),
      certificateDate: toText(dig(estate, 'dpeDate')).slice(0, 10),
    },
  };
};
