import type {ListingFacts} from '@lopin/domain/listing';

// Pages in each site's shape, from public descriptions of their markup. None is a saved page.

export type Advert = ListingFacts & {title: string; description: string};

const AGENCY_STREET = '3 place de la Mairie';

const escape = (text: string) =>
  text.replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);

const script = (attributes: string, data: unknown) =>
  `<script ${attributes}>${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`;

const jsonLd = (data: object) => script('type="application/ld+json"', data);

/** Plain HTML, with the agency's address, the printed scale and another home for sale. */
export const agencyPage = (advert: Advert, embedded = '') => `<!doctype html>
<html lang="fr">
<head>
  <title>${escape(advert.title)}</title>
  <meta property="og:title" content="${escape(advert.title)}">
  ${jsonLd({'@type': 'RealEstateAgent', address: {streetAddress: AGENCY_STREET}})}
</head>
<body>
  <nav><a>Maisons</a><a>Appartements</a><a>Terrains</a></nav>
  <main>
    <h1>${escape(advert.title)}</h1>
    <p>${escape(advert.description).replaceAll('\n', '<br>')}</p>
    <h2>Classe énergie</h2>
    <ul><li>A<li>B<li>C<li>D<li>E<li>F<li>G</ul>
    <p>Agence du Centre, ${AGENCY_STREET}</p>
    <h2>Biens similaires</h2>
    <p>Villa de 210 m² habitables avec piscine, terrain de 2 400 m². DPE : B</p>
  </main>
  <footer>Barème des honoraires en vigueur depuis le 15/02/2024.</footer>
  ${embedded}
</body>
</html>`;

export const jsonLdPage = (advert: Advert) =>
  agencyPage(
    advert,
    jsonLd({
      '@type': 'RealEstateListing',
      mainEntity: {
        itemOffered: {
          '@type': advert.propertyType === 'flat' ? 'Apartment' : 'House',
          floorSize: {value: advert.livingAreaM2},
          address: {
            streetAddress: advert.address,
            addressLocality: advert.town,
            postalCode: advert.postcode,
          },
        },
      },
    }),
  );

export const orpiPage = (advert: Advert) => {
  const estate = {
    latitude: advert.pin?.lat,
    longitude: advert.pin?.lon,
    blurredness: 2,
    zipCode: advert.postcode,
    liveableSurface: advert.livingAreaM2,
    consumptionValue: advert.consumptionKwhM2Year,
    emissionValue: advert.emissionsKgCo2M2Year,
    dpeDate: advert.certificateDate,
  };
  return agencyPage(
    advert,
    `<div data-estate="${escape(JSON.stringify(estate))}"></div>`,
  );
};

export const leboncoinPage = (advert: Advert) => {
  const attributes = Object.entries({
    real_estate_type: advert.propertyType === 'flat' ? 2 : 1,
    square: advert.livingAreaM2 && Math.round(advert.livingAreaM2),
    land_plot_surface: advert.landAreaM2,
    energy_rate: advert.energyClass?.toLowerCase(),
    ges: advert.ghgClass?.toLowerCase(),
    annual_energy_budget_min: advert.yearlyCostMinEur,
    annual_energy_budget_max: advert.yearlyCostMaxEur,
  }).flatMap(([key, value]) => (value ? {key, value: String(value)} : []));
  const location = {
    city: advert.town,
    zipcode: advert.postcode,
    lat: advert.pin?.lat,
    lng: advert.pin?.lon,
    source: advert.pin ? 'address' : 'city',
    is_shape: !advert.pin,
  };
  const ad = {
    subject: advert.title,
    body: advert.description,
    location,
    attributes,
  };
  return agencyPage(
    advert,
    script('id="__NEXT_DATA__"', {props: {pageProps: {ad}}}),
  );
};
