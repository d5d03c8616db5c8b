import {toNumber} from '../clues';
import {firstPropertyType} from '../text/propertyType';
import {
  dig,
  findBy,
  parseJson,
  toList,
  toPin,
  toText,
  type PageReader,
} from './embedded';

/** The script holds `JSON.parse("…")`: a string of JSON inside a string. */
const decodeTwice = (script: string) =>
  parseJson(
    parseJson(script.slice(script.indexOf('(') + 1, script.lastIndexOf(')'))),
  );

/** SeLoger and Logic-Immo share their pages. */
export const readSeloger: PageReader = $ => {
  const classified = dig(
    decodeTwice($('script#__UFRN_LIFECYCLE_SERVERREQUEST__').text()),
    'app_cldp.data.classified',
  );
  if (!classified) {
    return undefined;
  }
  const section = (path: string) => dig(classified, `sections.${path}`);
  const area = (type: string) =>
    toNumber(
      dig(findBy(section('hardFacts.facts'), 'type', type), 'splitValue'),
    );
  const certificate = (list: string, type: string) =>
    findBy(section(`energy.certificates.0.${list}`), 'type', type);
  const energy = certificate('scales', 'FR_ENERGY_AFTER_2021');
  const ghg = certificate('scales', 'FR_GHG_AFTER_2021');
  const cost = toText(
    dig(certificate('features', 'minMaxEstimation'), 'value'),
  );
  // An outline of the district has lists here, which make no pin.
  const [lon, lat] = toList(section('location.geometry.coordinates'));
  const isExact = section('location.isAddressPublished') === true;

  return {
    facts: {
      town: section('location.address.city'),
      postcode: section('location.address.zipCode'),
      pin: toPin(lat, lon, isExact ? 0 : null),
      propertyType: firstPropertyType(
        toText(dig(classified, 'rawData.propertyType')).toLowerCase(),
      ),
      livingAreaM2: area('livingSpace'),
      landAreaM2: area('plotSpace'),
      energyClass: dig(energy, 'efficiencyClass.rating'),
      ghgClass: dig(ghg, 'efficiencyClass.rating'),
    },
    texts: [
      ...[energy, ghg]
        .flatMap(scale => toList(dig(scale, 'values')))
        .map(figure => dig(figure, 'value')),
      cost && `Dépenses annuelles : ${cost}.`,
      section('description.description'),
      section('mainDescription.description'),
    ],
  };
};
