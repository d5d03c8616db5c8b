import {draftOf, readDraft} from '../../app/components/shareIntake/factsDraft';

const KNOWN = {
  town: 'Athis-Mons',
  communeCode: '91027',
  pin: {lat: 48.7, lon: 2.39, radiusM: 400},
  livingAreaM2: 87.4,
  energyClass: 'D',
  certificateDate: '2025-03-12',
} as const;

const typing = (changes: object) =>
  readDraft({...draftOf(KNOWN), ...changes}, KNOWN);

describe('the listing form', () => {
  it('sends back what the server read', () => {
    expect(typing({})).toEqual({request: {facts: KNOWN}, faults: {}});
  });

  it('reads figures as people type them, and one cost as both ends', () => {
    const {request} = typing({
      landAreaM2: '1 200,5 m²',
      certificateDate: '1er Août 2024',
      yearlyCostMinEur: '1.540 €',
      consumptionKwhM2Year: '206 kWh/m²/an',
    });
    expect(request.facts).toMatchObject({
      landAreaM2: 1200.5,
      certificateDate: '2024-08-01',
      yearlyCostMinEur: 1540,
      yearlyCostMaxEur: 1540,
      consumptionKwhM2Year: 206,
    });
  });

  it('names the cause beside each field at fault', () => {
    const {faults} = typing({
      town: ' ',
      livingAreaM2: '',
      landAreaM2: '1,200',
      consumptionKwhM2Year: '18000',
      certificateDate: '03/2025',
      yearlyCostMinEur: '1790',
      yearlyCostMaxEur: '1290',
    });
    expect(faults).toEqual({
      town: 'empty',
      livingAreaM2: 'empty',
      landAreaM2: 'ambiguous',
      consumptionKwhM2Year: 'outOfRange',
      certificateDate: 'notADate',
      yearlyCostMaxEur: 'reversed',
    });
  });

  it('drops the listing’s pin when another town is chosen', () => {
    expect(typing({town: 'Juvisy'}).request.facts?.pin).toBeUndefined();
  });

  it('neither sends nor judges the hidden certificate of bare land', () => {
    const {request, faults} = typing({
      propertyType: 'land',
      landAreaM2: '812',
      certificateDate: '?',
    });
    expect([request.facts?.energyClass, faults]).toEqual([undefined, {}]);
  });
});
