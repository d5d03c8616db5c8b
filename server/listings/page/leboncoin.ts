import {toNumber} from '../clues';
import {
  dig,
  findBy,
  parseJson,
  toLetter,
  toPin,
  toText,
  type PageReader,
} from './embedded';

const TYPES: Record<string, string> = {1: 'house', 2: 'flat'};

/** Even a pin placed from the address has been seen 393 m from the home. */
const ADDRESS_BLUR_M = 400;
const DISTRICT_BLUR_M = 1000;

export const readLeboncoin: PageReader = $ => {
  const ad = dig(
    parseJson($('script#__NEXT_DATA__').text()),
    'props.pageProps.ad',
  );
  if (!ad) {
    return undefined;
  }
  const attribute = (key: string) =>
    dig(findBy(dig(ad, 'attributes'), 'key', key), 'value');
  const location = (key: string) => dig(ad, `location.${key}`);
  const isTownCentre = [location('source'), location('type')].includes('city');
  const blurM = location('is_shape') ? DISTRICT_BLUR_M : ADDRESS_BLUR_M;
  return {
    facts: {
      town: location('city'),
      postcode: location('zipcode'),
      pin: !isTownCentre && toPin(location('lat'), location('lng'), blurM),
      propertyType: TYPES[toText(attribute('real_estate_type'))],
      livingAreaM2: toNumber(attribute('square')),
      landAreaM2: toNumber(attribute('land_plot_surface')),
      energyClass: toLetter(attribute('energy_rate')),
      ghgClass: toLetter(attribute('ges')),
      yearlyCostMinEur: toNumber(attribute('annual_energy_budget_min')),
      yearlyCostMaxEur: toNumber(attribute('annual_energy_budget_max')),
    },
    texts: [dig(ad, 'subject'), dig(ad, 'body')],
  };
};
