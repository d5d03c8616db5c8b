import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {CADASTRAL_REF, joinRef} from '@lopin/domain/cadastralRef';
import {placeKey} from '@lopin/domain/placeName';
import {findRefsInText} from '@lopin/domain/refsInText';
import {readTypedRefs, type TypedRef} from '@lopin/domain/typedRef';
import fc from 'fast-check';

const SEEDED = {seed: 20_270_107, numRuns: 1000};

const fullRef = ({place, prefix = '', ...rest}: TypedRef) =>
  joinRef({communeCode: place.toUpperCase(), prefix, ...rest});

describe('a typed reference', () => {
  it('is read whatever its case, separators and leading zeros', () => {
    const parts = fc.record({
      communeCode: fc.stringMatching(/^(\d\d|2[AB])\d{3}$/),
      prefix: fc.oneof(fc.constant(''), fc.stringMatching(/^\d{3}$/)),
      section: fc.stringMatching(/^[0A-Z]?[A-Z]$/),
      number: fc.stringMatching(/^\d{1,4}$/),
    });
    const separator = fc.constantFrom(
      '',
      ' ',
      '-',
      '\u00a0',
      '\u202f',
      ' / ',
      '.',
    );
    fc.assert(
      fc.property(parts, separator, fc.boolean(), (ref, between, isLower) => {
        const text = [ref.communeCode, ref.prefix, ref.section, ref.number]
          .filter(Boolean)
          .join(between);
        const readings = readTypedRefs(
          ` ${isLower ? text.toLowerCase() : text} `,
        );
        assert.ok(readings.map(fullRef).includes(joinRef(ref)));
      }),
      SEEDED,
    );
  });

  it('only ever yields well-formed parts, from any text', () => {
    const texts = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.stringMatching(/^(section |n° ?|[a-cA-C0-9 ]){0,30}$/),
    );
    fc.assert(
      fc.property(texts, text => {
        for (const reading of [
          ...readTypedRefs(text),
          ...findRefsInText(text),
        ]) {
          assert.match(fullRef({...reading, place: '75118'}), CADASTRAL_REF);
        }
      }),
      SEEDED,
    );
  });

  it('keeps sections that look like "n°" or an ordinal', () => {
    for (const [text, ref] of [
      ['75118 section N n° 5', '751180000N0005'],
      ['75118 NO 5', '75118000NO0005'],
      ['75118 AO no 5', '75118000AO0005'],
    ]) {
      assert.ok(readTypedRefs(text!).map(fullRef).includes(ref!), text);
    }
    assert.ok(
      readTypedRefs('Paris 13 ER 5').some(
        ({place, section}) => place === 'paris 13' && section === 'ER',
      ),
    );
  });
});

describe('references in a description', () => {
  const found = (text: string) => findRefsInText(text).map(fullRef);

  it('are found in full, or after a word that announces them', () => {
    assert.deepEqual(
      found('Beau terrain (réf. 75118 000 AO 0018), au calme.'),
      ['75118000AO0018'],
    );
    assert.deepEqual(
      found(
        'Cadastré section ZB\u00a0n°\u00a012 et parcelle A 251, plein sud.',
      ),
      ['000ZB0012', '0000A0251'],
    );
    assert.deepEqual(found('Références cadastrales : 101 A 329'), [
      '1010A0329',
    ]);
  });

  it('are all found in a list, however a deed words it', () => {
    for (const text of [
      'parcelles cadastrées section A n° 251 et 252',
      'section a sous les numéros 251, 252.',
      'parcelles A 251p et A 252, 8 rue Haute',
      'parcelles n° 251 et 252 de la section A',
    ]) {
      assert.deepEqual(found(text), ['0000A0251', '0000A0252'], text);
    }
  });

  it('are not confused with measures or company numbers', () => {
    for (const text of [
      'parcelle de 612 m²',
      'PARCELLE DE 612 M²',
      'PARCELLE DE 612M2',
      'PARCELLE DE 1 200 m²',
      'parcelle à 5 min',
      'PARCELLE A 5 MINUTES',
      'SIRET 75118000520018',
    ]) {
      assert.deepEqual(found(text), [], text);
    }
  });
});

describe('a place’s key', () => {
  it('is the same for every spelling', () => {
    for (const spellings of [
      ['Saint-Étienne', 'st etienne', 'ST. ÉTIENNE'],
      ["L'Haÿ-les-Roses", 'l’hay les roses'],
      ['Paris 1er Arrondissement', 'paris 1', 'PARIS 01'],
      [
        'Lyon 3e',
        'lyon 3ème',
        'Lyon 3 eme arr.',
        'lyon3',
        'Lyon IIIe',
        '3e arrondissement de Lyon',
      ],
      ['Juvisy-sur-Orge', 'Juvisy s/ Orge'],
      ['Vandœuvre-lès-Nancy', 'vandoeuvre les nancy'],
    ]) {
      assert.equal(new Set(spellings.map(placeKey)).size, 1, spellings[0]);
    }
  });
});
