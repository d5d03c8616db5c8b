import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {keepValid, mergeClues} from '../../../server/listings/clues';
import readTask from '../../../server/listings/readTask';

const cluesOf = (html: string) => {
  const {data, prose} = readTask({html});
  return mergeClues([...data, ...prose]);
};
const read = (html: string) => keepValid(cluesOf(html));
const script = (attributes: string, data: unknown) =>
  `<script ${attributes}>${JSON.stringify(data)}</script>`;
const jsonLd = (data: unknown) => script('type="application/ld+json"', data);

const ATHIS = {addressLocality: 'Athis-Mons', postalCode: '91200'};
const IN_ATHIS = {town: 'Athis-Mons', postcode: '91200'};
const HEAD_OFFICE = {
  '@type': 'Organization',
  address: {
    streetAddress: '2 rue des Italiens',
    addressLocality: 'Paris',
    postalCode: '75009',
  },
};

const leboncoin = (location: object) =>
  script('id="__NEXT_DATA__"', {
    props: {
      pageProps: {
        ad: {
          body: 'Date de réalisation du diagnostic énergétique : 12/03/2025',
          location: {
            city: 'Athis-Mons',
            zipcode: '91200',
            lat: 48.7,
            lng: 2.39,
            ...location,
          },
          attributes: Object.entries({
            real_estate_type: '1',
            square: '87',
            land_plot_surface: '612',
            energy_rate: 'd',
            ges: 'v',
            annual_energy_budget_min: '1290',
            annual_energy_budget_max: '1790',
          }).map(([key, value]) => ({key, value})),
        },
      },
    },
  });

const seloger = (location: object, scales: object[] = []) => {
  const classified = {
    rawData: {propertyType: 'APARTMENT'},
    sections: {
      location: {address: {city: 'Athis-Mons', zipCode: '91200'}, ...location},
      hardFacts: {facts: [{type: 'livingSpace', splitValue: '63,5'}]},
      energy: {
        certificates: [
          {
            scales,
            features: [
              {
                type: 'minMaxEstimation',
                value:
                  'entre 1\u202f290 et 1\u202f790 €/an (prix indexés au 15/08/2023)',
              },
            ],
          },
        ],
      },
    },
  };
  const twice = JSON.stringify(
    JSON.stringify({app_cldp: {data: {classified}}}),
  );
  return `${jsonLd(HEAD_OFFICE)}<style>${' '.repeat(660_000)}</style><script id="__UFRN_LIFECYCLE_SERVERREQUEST__">window["data"]=JSON.parse(${twice});</script>`;
};

describe('a portal’s page', () => {
  it('leboncoin: its pin is blurred even when placed from the address', () => {
    assert.deepEqual(read(leboncoin({source: 'address', is_shape: false})), {
      ...IN_ATHIS,
      pin: {lat: 48.7, lon: 2.39, radiusM: 400},
      propertyType: 'house',
      livingAreaM2: 87,
      landAreaM2: 612,
      energyClass: 'D',
      certificateDate: '2025-03-12',
      yearlyCostMinEur: 1290,
      yearlyCostMaxEur: 1790,
    });
  });

  it('leboncoin: the town centre is no pin', () => {
    assert.equal(read(leboncoin({source: 'city'})).pin, undefined);
  });

  it('SeLoger: neither its head office nor the price index date is the home’s', () => {
    const scale = (type: string, rating: string, value: string) => ({
      type,
      efficiencyClass: {rating},
      values: [{value}],
    });
    const district = {
      geometry: {
        type: 'MultiPolygon',
        coordinates: [[[[2.3, 48.7]]], [[[2.4, 48.7]]]],
      },
    };
    assert.deepEqual(
      read(
        seloger(district, [
          scale('FR_GHG_AFTER_2021', 'C', '28 kg CO₂/m².an'),
          scale('FR_ENERGY_AFTER_2021', 'D', '206 kWh/m².an'),
        ]),
      ),
      {
        ...IN_ATHIS,
        propertyType: 'flat',
        livingAreaM2: 63.5,
        energyClass: 'D',
        ghgClass: 'C',
        consumptionKwhM2Year: 206,
        emissionsKgCo2M2Year: 28,
        yearlyCostMinEur: 1290,
        yearlyCostMaxEur: 1790,
      },
    );
  });

  it('SeLoger: a point is exact only when the address is published', () => {
    const geometry = {type: 'Point', coordinates: [2.39, 48.7]};
    const radiusOf = (isAddressPublished: boolean) =>
      read(seloger({geometry, isAddressPublished})).pin?.radiusM;
    assert.deepEqual([radiusOf(true), radiusOf(false)], [0, null]);
  });

  it('Bien’ici, Citya and iad: JSON-LD at any depth', () => {
    const home = {address: ATHIS, floorSize: {value: 63}};
    for (const data of [
      [{'@type': 'Product'}, {'@type': 'Accommodation', ...home}],
      {
        '@type': 'RealEstateListing',
        mainEntity: {
          '@type': 'Offer',
          itemOffered: {'@type': 'Residence', ...home},
        },
      },
      {'@graph': [HEAD_OFFICE, {'@type': ['Place'], ...home}]},
    ]) {
      assert.deepEqual(read(jsonLd(data)), {...IN_ATHIS, livingAreaM2: 63});
    }
  });

  it('PAP: the street, and the letters marked on each scale', () => {
    const scale = (name: string, letter: string) =>
      `<ul class="${name}-indice">${[...'ABCDEFG'].map(step => `<li class="${step === letter ? 'active' : ''}">${step}</li>`).join('')}</ul>`;
    const product = {
      '@type': 'Product',
      address: {...ATHIS, streetAddress: 'Rue des Lilas'},
      additionalProperty: [{name: 'Surface', value: '63'}],
    };
    assert.deepEqual(
      read(
        `${jsonLd(product)}<h2>Classe énergie</h2>${scale('energy', 'D')}<h2>GES</h2>${scale('ges', 'B')}`,
      ),
      {
        ...IN_ATHIS,
        address: 'Rue des Lilas',
        livingAreaM2: 63,
        energyClass: 'D',
        ghgClass: 'B',
      },
    );
  });

  it('Figaro: an array of indexes into itself', () => {
    const table = [
      ['ShallowReactive', 1],
      {data: 2},
      ['ShallowReactive', 3],
      {classifiedDetailResponse: 4},
      {classified: 5},
      {area: 6, location: 7, dpe: 11},
      63,
      {city: 8, postalCode: 9, cityOnly: 10, latitude: 6, longitude: 6},
      'Athis-Mons',
      '91200',
      true,
      {energy: 12, energyCategory: 13},
      206,
      'D',
    ];
    assert.deepEqual(read(script('id="__NUXT_DATA__"', table)), {
      ...IN_ATHIS,
      livingAreaM2: 63,
      consumptionKwhM2Year: 206,
      energyClass: 'D',
    });
  });

  it('ParuVendu: the breadcrumb and the marked letters', () => {
    const breadcrumb = {
      '@type': 'BreadcrumbList',
      itemListElement: [{name: 'Vente maison Athis-Mons (91200)'}],
    };
    assert.deepEqual(
      read(
        `${jsonLd(breadcrumb)}<div class="DPE_consEnerNote">E</div><div class="DPE_effSerreNote">C</div>`,
      ),
      {propertyType: 'house', energyClass: 'E', ghgClass: 'C'},
    );
    assert.equal(cluesOf(jsonLd(breadcrumb)).towns?.[0]?.postcode, '91200');
  });

  it('Orpi: the estate’s own coordinates, not its agency’s', () => {
    const estate = {
      agency: {latitude: 48.6, longitude: 2.3},
      latitude: 48.7,
      longitude: 2.39,
      zipCode: '91200',
      liveableSurface: 87,
      consumptionValue: 206,
      dpeDate: '2025-03-12T00:00:00+01:00',
    };
    assert.deepEqual(
      read(
        `<div data-estate='${JSON.stringify(estate)}' data-eulerian-action='{"surfaceTerrain":612}'></div>`,
      ),
      {
        postcode: '91200',
        pin: {lat: 48.7, lon: 2.39, radiusM: null},
        livingAreaM2: 87,
        landAreaM2: 612,
        consumptionKwhM2Year: 206,
        certificateDate: '2025-03-12',
      },
    );
  });
});

describe('any page', () => {
  it('gives its OpenGraph title, description and position', () => {
    const meta = Object.entries({
      'og:title': 'Appartement 3 pièces 63 m²',
      'og:description': 'DPE&nbsp;: D',
      'place:location:latitude': '48.69',
      'place:location:longitude': '2.38',
    }).map(
      ([name, content]) => `<meta property="${name}" content="${content}">`,
    );
    assert.deepEqual(read(meta.join('')), {
      propertyType: 'flat',
      livingAreaM2: 63,
      energyClass: 'D',
      pin: {lat: 48.69, lon: 2.38, radiusM: null},
    });
  });

  it('is read without its similar properties, its agency and its footer', () => {
    const page = `<body class="agence-theme">
      <div class="similar-ads"><p>Maison 140 m² habitables, DPE : B</p></div>
      <h1>Maison 87 m<sup>2</sup> à Athis-Mons</h1>
      <table><tr><td>DPE</td><td>D</td></tr></table>
      <div id="agency-card">Adresse : 3 rue Hoche 91260 Juvisy-sur-Orge</div>
      <h2>Biens similaires</h2><p>Villa avec piscine, terrain de 900 m²</p>
      <footer>DPE réalisé le 02/02/2024</footer></body>`;
    assert.deepEqual(read(page), {
      propertyType: 'house',
      livingAreaM2: 87,
      energyClass: 'D',
    });
  });

  it('does not give the agency’s address, even in the property’s place', () => {
    const {address} = HEAD_OFFICE;
    const product = {'@type': 'Product', address};
    assert.equal(read(jsonLd(product)).address, '2 rue des Italiens');
    assert.equal(
      read(jsonLd({...product, offers: {seller: HEAD_OFFICE}})).address,
      undefined,
    );
  });

  it('loses only its broken part', () => {
    assert.deepEqual(
      read(
        '<script type="application/ld+json">{broken</script><script id="__NEXT_DATA__">null</script><p>DPE : D',
      ),
      {energyClass: 'D'},
    );
  });
});
