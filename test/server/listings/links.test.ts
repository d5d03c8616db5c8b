import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {mergeClues} from '../../../server/listings/clues';
import {findListingLink} from '../../../server/listings/readLink';

const flat = {propertyType: 'flat'};
const house = {propertyType: 'house'};

// prettier-ignore
const SHAPES: [string, object][] = [
  ['www.leboncoin.fr/ad/ventes_immobilieres/3012345678', {}],
  ['www.leboncoin.fr/vi/3012345678.htm', {}],
  ['www.leboncoin.fr/ventes_immobilieres/3012345678.htm', {}],
  ['www.seloger.com/annonce/achat/ile-de-france/essonne-91/athis-mons-91200/26AB3CD4EF5G', {town: 'athis mons', postcode: '91200'}],
  ['www.seloger.com/annonces/achat/appartement/paris-18eme-75/grandes-carrieres/251234567.htm', {...flat, town: 'paris 18eme', department: '75'}],
  ['www.seloger.com/annonces/achat/maison/porto-vecchio-2a/251234567.htm', {...house, town: 'porto vecchio', department: '2A'}],
  ['www.seloger.com/251234567/detail.htm', {}],
  ['www.seloger.com/wl-cdp/26AB3CD4EF5G', {}],
  ['www.bellesdemeures.com/251234567/detail.htm', {}],
  ['www.bienici.com/annonce/vente/juvisy-sur-orge/maison/5pieces/ag91_0-Xy', {...house, town: 'juvisy sur orge'}],
  ['www.bienici.com/annonce/ag91_0-Xy', {}],
  ['www.pap.fr/annonces/appartement-paris-18e-75018-r451234567', {...flat, town: 'paris 18e', postcode: '75018'}],
  ['www.pap.fr/annonces/maison-athis-mons-r451234567', {...house, town: 'athis mons'}],
  ['www.logic-immo.com/detail-annonce/vente/ile-de-france/essonne-91/athis-mons-91200/26AB3', {town: 'athis mons', postcode: '91200'}],
  ['www.logic-immo.com/detail-vente-251234567.htm', {}],
  ['www.logic-immo.com/wl-cdp/26AB3', {}],
  ['immobilier.lefigaro.fr/annonces/annonce-81234567.html', {}],
  ['www.paruvendu.fr/immobilier/vente/maison/1281234567A1KIVHMN000', house],
  ['www.ouestfrance-immo.com/immobilier/vente/maison/saint-malo-35-35288/21234567.htm', {...house, town: 'saint malo', postcode: '35288', department: '35'}],
  ['www.orpi.com/annonce-vente-appartement-t3-lyon-3-69003-0a1b2c3d-1234-4abc-8def-123456789012/', {...flat, town: 'lyon 3', postcode: '69003'}],
  ['www.century21.fr/trouver_logement/detail/12345678901/', {}],
  ['www.laforet.com/agence-immobiliere/juvisy/acheter/athis-mons/maison-5-pieces-52123456', {...house, town: 'athis mons'}],
  ['juvisy.guy-hoquet.com/achat-vente/maison-5-pieces-athis-mons-91200-1712345', {...house, town: 'athis mons', postcode: '91200'}],
  ['www.iadfrance.fr/annonce/maison-vente-5-pieces-athis-mons-112m2/r1712345', {...house, town: 'athis mons', livingAreaM2: 112}],
  ['www.iadfrance.fr/annonce/terrain-vente-gennes-812m2/r1712345', {propertyType: 'land', town: 'gennes', landAreaM2: 812}],
  ['www.safti.fr/annonces/achat/maison/gennes-25660/1412345', {...house, town: 'gennes', postcode: '25660'}],
  ['fr.foncia.com/achat/athis-mons-91200/appartement/00712345.htm', {...flat, town: 'athis mons', postcode: '91200'}],
  ['www.citya.com/annonces/vente/appartement/toulouse-31555/TAPP123456', {...flat, town: 'toulouse', postcode: '31555'}],
];

const AD = 'https://www.leboncoin.fr/ad/ventes_immobilieres/3012345678';

describe('a listing’s link', () => {
  for (const [link, clues] of SHAPES) {
    it(`is read: ${link}`, () => {
      const found = findListingLink(`https://${link}`)!;
      assert.deepEqual(mergeClues([found.clues]), clues);
    });
  }

  it('is found in share text, without tracking or punctuation', () => {
    for (const text of [
      `J'ai trouvé une annonce qui devrait vous intéresser sur leboncoin\n\n ${AD}?utm_source=app_android`,
      `Regarde (${AD}).`,
      `«\u00a0${AD}#photos\u00a0»`,
      `Via https://example.org/app : ${AD} !`,
      AD.replace('https', 'http'),
      AD.replace('https://', ''),
    ]) {
      assert.equal(findListingLink(text)?.url.href, AD, text);
    }
  });

  it('is nothing else, however alike', () => {
    for (const link of [
      'https://bienici.com.example.org/annonce/ag1',
      'https://notbienici.com/annonce/ag1',
      'https://www.bienici.com@example.org/annonce/ag1',
      'https://someone@www.bienici.com/annonce/ag1',
      'https://www.bienici.com:8443/annonce/ag1',
      'https://www.bienici.com/realEstateAd.json?id=ag1',
      'https://www.pap.fr/annonce/vente-appartements-paris-18e-g37785',
      'https://click.by.logic-immo.com/wl-cdp/1',
      'https://www.jinka.fr/ad/0a1b2c3d?utm_source=jinka_app&utm_medium=share',
    ]) {
      assert.equal(findListingLink(link), undefined, link);
    }
  });
});
