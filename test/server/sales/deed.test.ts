import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import type {Sale} from '@lopin/domain/sale';
import {salesOf} from '../../../server/sales/deed';
import {readSaleRow} from '../../../server/sources/saleRow';
import {refOf} from '../../support/dataFolder';
import {saleCells, type SaleCells} from '../../support/salesFile';

const LAND = {
  code_type_local: '',
  surface_reelle_bati: '',
  code_nature_culture: 'T',
  surface_terrain: 20_000,
};
const CELLAR = {code_type_local: 3, surface_reelle_bati: ''};
const FLAT = {code_type_local: 2, surface_reelle_bati: 50};

const RULES: [string, SaleCells[], Partial<Sale>][] = [
  [
    'a house alone has a price per m²',
    [{}],
    {price: 200_000, builtAreaM2: 100, rooms: 4, pricePerM2: 2000},
  ],
  [
    'a block of 40 flats is one sale of 40 units, with no price per m²',
    Array(40).fill({...FLAT, valeur_fonciere: 12_000_000}),
    {
      price: 12_000_000,
      units: [{type: 'flat', count: 40}],
      builtAreaM2: null,
      pricePerM2: null,
    },
  ],
  [
    'a house on two land uses is counted once, and its land twice',
    [
      {code_nature_culture: 'S', surface_terrain: 500},
      {code_nature_culture: 'J', surface_terrain: 300},
    ],
    {
      units: [{type: 'house', count: 1}],
      builtAreaM2: 100,
      pricePerM2: 2000,
      landAreaM2: 800,
      landPricePerM2: null,
    },
  ],
  [
    'land is counted once however many units stand on it',
    [{surface_terrain: 500}, {...CELLAR, surface_terrain: 500}],
    {propertyType: 'house', landAreaM2: 500, pricePerM2: 2000},
  ],
  [
    'a house under two clauses is one house',
    [{numero_disposition: 1}, {numero_disposition: 2}],
    {pricePerM2: 2000},
  ],
  [
    'a lot that is listed twice is one flat',
    Array(2).fill({...FLAT, lot1_numero: 7}),
    {pricePerM2: 4000},
  ],
  [
    'two cellars under a flat’s lot number are two outbuildings',
    [FLAT, CELLAR, CELLAR].map(unit => ({...unit, lot1_numero: 7})),
    {
      units: [
        {type: 'flat', count: 1},
        {type: 'outbuilding', count: 2},
      ],
    },
  ],
  [
    'a sale inherited from an earlier plot names it',
    [{ancien_id_parcelle: refOf(2)}],
    {formerPlotRef: refOf(2)},
  ],
  [
    'two lots alike are two flats',
    [7, 8].map(lot1_numero => ({...FLAT, lot1_numero})),
    {pricePerM2: null},
  ],
  [
    'a house with a shop is mixed',
    [{}, {code_type_local: 4}],
    {propertyType: 'mixed', pricePerM2: null},
  ],
  [
    'a missing price is null, never 0',
    [{valeur_fonciere: ''}],
    {price: null, builtAreaM2: 100, pricePerM2: null},
  ],
  [
    'rows without a price stay one deed, though the publisher splits them',
    [
      {valeur_fonciere: ''},
      {...CELLAR, valeur_fonciere: '', id_mutation: '2025-2'},
    ],
    {
      units: [
        {type: 'house', count: 1},
        {type: 'outbuilding', count: 1},
      ],
    },
  ],
  [
    'a built area of 0 gives no price per m²',
    [{surface_reelle_bati: 0}],
    {builtAreaM2: null, pricePerM2: null},
  ],
  [
    'a token euro gives no price per m²',
    [{...LAND, surface_terrain: 2, valeur_fonciere: 1}],
    {price: 1, landPricePerM2: null},
  ],
  [
    'an exchange is no market sale',
    [{nature_mutation: 'Echange'}],
    {nature: 'exchange', builtAreaM2: null, pricePerM2: null},
  ],
  [
    'bare land is priced to the cent',
    [{...LAND, valeur_fonciere: 9000}],
    {propertyType: 'land', landPricePerM2: 0.45, pricePerM2: null},
  ],
  [
    'a home sold off-plan without a type is not land',
    [{...LAND, nature_mutation: "Vente en l'état futur d'achèvement"}],
    {nature: 'offPlan', propertyType: 'unknown', landPricePerM2: null},
  ],
];

describe('a deed', () => {
  for (const [rule, cells, expected] of RULES) {
    it(rule, () => {
      const rows = cells.map(row => readSaleRow(saleCells(row))!);
      const sales = salesOf(refOf(1), rows);
      assert.deepEqual(sales, [{...sales[0], ...expected}]);
    });
  }
});
