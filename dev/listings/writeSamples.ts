import {FORMATS} from '@lopin/domain/format';
import {boundsAround} from '@lopin/domain/geo';
import {plainWords} from '@lopin/domain/placeName';
import type {Plot} from '@lopin/domain/plot';
import type {Atlas} from '../../server/atlas/openAtlas';
import type {StoredCertificate} from '../../server/atlas/read/certificates';
import {describeData} from '../describeData';
import {
  agencyPage,
  jsonLdPage,
  leboncoinPage,
  orpiPage,
  type Advert,
} from './pages';
import type {SampleListing} from './sample';

/** `page` is what the site serves to the server; without one, the site refuses. */
export type Sample = SampleListing & {page?: string};

const {area, euros, date} = FORMATS.fr;
const tens = (amount: number) => Math.round(amount / 10) * 10;

/** One home as two adverts: with only what the law requires first, and with all its figures. */
const advertise = (certificate: StoredCertificate, plot: Plot) => {
  const {energyClass, ghgClass, issuedAt, yearlyCostEur} = certificate;
  const [, street, postcode] =
    /^(.*) (\d{5}) /.exec(certificate.address!) ?? [];
  const propertyType = certificate.dwellingType === 'flat' ? 'flat' : 'house';
  const noun = propertyType === 'flat' ? 'Appartement' : 'Maison';
  const livingAreaM2 = Math.round(certificate.livingAreaM2!);
  const brief: Advert = {
    title: `${noun} ${area(livingAreaM2)} ${plot.communeName} (${postcode})`,
    description: `Au calme, beaux volumes et belle lumière. DPE : ${energyClass}, GES : ${ghgClass}.`,
    town: plot.communeName,
    postcode,
    propertyType,
    livingAreaM2,
    energyClass,
    ghgClass,
  };
  const [min, max] = [0.85, 1.15].map(end => euros(tens(yearlyCostEur! * end)));
  const {north: lat, east: lon} = boundsAround(plot.centroid, 150);
  const full: Advert = {
    ...brief,
    pin: {lat, lon, radiusM: null},
    description: [
      `${noun} de ${area(livingAreaM2)}. ${brief.description}`,
      `Consommation : ${Math.floor(certificate.consumptionKwhM2Year!)} kWh/m²/an. DPE réalisé le ${date(issuedAt)}.`,
      `Montant estimé des dépenses annuelles d’énergie pour un usage standard : entre ${min} et ${max}.`,
    ].join('\n'),
  };
  const town = plainWords(plot.communeName).replaceAll(' ', '-');
  const {cadastralRef} = plot;
  const [kind, place] = [noun.toLowerCase(), `${town}-${postcode}`];
  return {brief, full, street, cadastralRef, kind, town, place};
};

/** Houses first, since a block of flats holds too many lookalikes to be instructive. */
const homesIn = (atlas: Atlas, code: string) =>
  atlas
    .certificatesIn(code)
    .filter(one => one.dwellingType !== 'building' && one.livingAreaM2)
    .filter(one => one.plotRef && one.addressId && !one.isSuperseded)
    .filter(one => one.consumptionKwhM2Year && one.yearlyCostEur)
    .sort(
      (a, b) =>
        Number(b.dwellingType === 'house') - Number(a.dwellingType === 'house'),
    );

/** A listing for each outcome, written from the certificates around the phone's position. */
export const writeSamples = async (
  dataDir: string,
  atlas: Atlas,
): Promise<Sample[]> => {
  const {home: position, tour} = describeData(dataDir);
  await atlas.ensureMunicipalities();
  const [municipality] = atlas.municipalitiesNear(position);
  if (!municipality) {
    return [];
  }
  await atlas.ensure(municipality.code, ['certificates'], 'area');
  const homes = homesIn(atlas, municipality.code);
  const first =
    homes.find(({plotRef}) => plotRef === tour?.stops[0]?.cadastralRef) ??
    homes[0];
  if (!first) {
    return [];
  }
  const write = (certificate = first) =>
    advertise(certificate, atlas.plot(certificate.plotRef!)!);
  const [home, other] = [write(), write(homes.at(-1))];
  const unknown = write({
    ...first,
    issuedAt: '2023-12-25',
    consumptionKwhM2Year: first.consumptionKwhM2Year! * 3,
    yearlyCostEur: first.yearlyCostEur! * 4,
  });
  const {cadastralRef, kind, town, place} = home;

  return [
    {
      id: 'address',
      label: 'With its address',
      cadastralRef,
      listing: {
        url: `https://www.citya.com/annonces/vente/${kind}/${place}/SAMPLE1`,
      },
      page: jsonLdPage({...home.brief, address: home.street}),
    },
    {
      id: 'certificate',
      label: 'Blurred, with energy figures',
      cadastralRef,
      listing: {
        url: `https://www.orpi.com/annonce-vente-${kind}-${place}-sample2/`,
      },
      page: orpiPage(home.full),
    },
    {
      id: 'browser',
      label: 'Shared from the browser',
      cadastralRef: other.cadastralRef,
      listing: {
        url: 'https://www.leboncoin.fr/ad/ventes_immobilieres/0000000003',
        html: leboncoinPage(other.full),
      },
    },
    {
      id: 'candidates',
      label: 'Only classes and area',
      cadastralRef,
      listing: {
        url: 'https://www.century21.fr/trouver_logement/detail/sample4/',
      },
      page: agencyPage(home.brief),
    },
    {
      id: 'refused',
      label: 'The site refuses',
      cadastralRef,
      listing: {
        text: `Regarde cette annonce !\nhttps://www.seloger.com/annonce/achat/france/departement/${place}/SAMPLE5?utm_source=app`,
      },
      description: home.full.description,
    },
    {
      id: 'unknown',
      label: 'No certificate fits',
      cadastralRef: null,
      listing: {
        url: `https://www.laforet.com/agence-immobiliere/centre/acheter/${town}/${kind}-6`,
      },
      page: agencyPage(unknown.full),
    },
  ];
};
