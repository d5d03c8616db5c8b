import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {shortRef} from '@lopin/domain/cadastralRef';
import Papa from 'papaparse';
import {buyPass, fillSignIn} from '../support/account';
import {previewForSuite, type Phone} from '../support/browser';
import {section} from '../support/plotSheet';
import {eventually} from '../support/stack';

describe('four jobs, in French, from a fresh install', () => {
  const preview = previewForSuite();

  const install = async () => {
    const phone = await preview.openPhone({
      language: 'fr',
      isFreshInstall: true,
    });
    await phone.button('Ouvrir la carte').click();
    return phone;
  };
  const payAsGuest = async (phone: Phone) => {
    await buyPass(phone);
    await fillSignIn(phone, preview.stack);
  };
  const tick = ({page}: Phone, name: string) =>
    page.getByRole('checkbox', {name, exact: true}).click();
  const finalCount = async ({page}: Phone) =>
    parseInt(
      await page.getByRole('heading', {name: /^\d+ résultats?$/}).innerText(),
      10,
    );

  test('a buyer goes from a listing to its last price, and keeps the plot', async () => {
    const {listing, description, cadastralRef} =
      await preview.sampleListing('refused');
    const phone = await install();
    await phone.field('Rechercher sur la carte').fill(listing.text!);
    await phone.field('Lien ou description').fill(description!);
    await phone.button('Localiser le bien').click();
    await section(phone, 'Identité').getByText(cadastralRef!).waitFor();
    await phone.button(/^Dernière vente, 312\s000\s€/).waitFor();

    await phone.button('Enregistrer').click();
    await phone.button('Continuer par e-mail').click();
    await fillSignIn(phone, preview.stack);
    await phone.button('Enregistrée').waitFor();
    await phone.button('Retour').click();
    await phone.tab('Favoris').click();
    await phone.text(`Parcelle ${shortRef(cadastralRef!)}`).waitFor();
  });

  test('an agent exports the F and G houses within a 15-minute drive', async () => {
    const {stack} = preview;
    const phone = await install();
    await phone.tab('Recherche').click();
    await phone.radio(/^Temps de trajet/).click();
    await payAsGuest(phone);
    await phone.button('Choisir une adresse ou un point').click();
    await phone.field('Adresse ou commune').fill(stack.stop('house').address!);
    await phone.button(stack.stop('house').address!).click();
    await phone.button('Partir d’ici').click();
    await tick(phone, 'Classe énergie F');
    await tick(phone, 'Classe énergie G');
    await phone.radio('Maison').click();
    await phone.button('Rechercher').click();
    const count = await finalCount(phone);
    await phone.text(/^15\smin en voiture depuis/).waitFor();

    const {bytes} = await phone.fileFrom(
      phone.button('Exporter en CSV').click(),
    );
    const {data: rows} = Papa.parse<Record<string, string>>(
      String(bytes).trim(),
      {header: true},
    );
    assert.equal(rows.length, count);
    assert.deepEqual(
      new Set(
        rows.map(row => `${row['Type de logement']} ${row['Classe énergie']}`),
      ),
      new Set(['Maison F', 'Maison G']),
    );
    // The drive covers the whole town, and reaches its neighbours.
    const {body: inTown} = await stack.post(
      '/search',
      {
        areaMode: 'municipalities',
        communeCodes: [stack.tour.municipalities[0].code],
        filters: {energyMin: 'F', dwellingType: 'house'},
      },
      (await stack.signInWithPass('colleague@example.com')).accessToken,
    );
    assert.deepEqual(
      new Set(
        rows
          .filter(row => row.Commune === stack.tour.townName)
          .map(row => row['Numéro du DPE']),
      ),
      new Set(inTown.items.map((item: any) => item.certificate.id)),
    );
    assert.ok(count > inTown.count);
  });

  test('an investor finds the largest unbuilt land in an urban zone', async () => {
    const {townName} = preview.stack.tour;
    const phone = await install();
    await phone.tab('Recherche').click();
    await phone.field('Ajouter une commune').fill(townName);
    await phone.button(new RegExp(`^${townName}`)).click();
    await phone.field('Surface min.').fill('500');
    await phone.page
      .getByRole('radiogroup', {name: 'Bâtiment'})
      .getByText('Sans')
      .click();
    await tick(phone, 'U urbaine');
    await payAsGuest(phone);
    await phone.page
      .getByRole('checkbox', {name: 'U urbaine', checked: true})
      .waitFor();
    await phone.button('Rechercher').click();
    await phone.text('500 m² ou plus · Sans bâtiment · Zone U').waitFor();
    await phone.button(/^Tri/).click();
    await phone.radio('Plus grandes').click();

    const rows = phone.page.getByTestId('result');
    await eventually(async () => {
      await finalCount(phone);
      const areas = (await rows.getByText(/m²$/).allInnerTexts()).map(text =>
        Number(text.replace(/.*·|\D/g, '')),
      );
      assert.ok(areas.length > 1 && areas.every(area => area >= 500));
      assert.deepEqual(
        areas,
        [...areas].sort((a, b) => b - a),
      );
    });
    await rows.first().click();
    await section(phone, 'Identité')
      .getByText(/^BâtimentsAucun/)
      .waitFor();
    await section(phone, 'Urbanisme')
      .getByText(/^Zone U\w* · Urbaine$/)
      .first()
      .waitFor();
  });

  test('a notary’s clerk goes from a reference in a deed to a PDF', async () => {
    const {cadastralRef} = preview.stack.stop('split');
    const [letters, number] = shortRef(cadastralRef).split(' ');
    const town = preview.stack.tour.townName.toUpperCase();
    const phone = await install();
    await phone
      .field('Rechercher sur la carte')
      .fill(
        `Commune de ${town} (Tarn), cadastré section ${letters}, numéro ${number}`,
      );
    await phone.page.keyboard.press('Enter');
    await section(phone, 'Identité').getByText(cadastralRef).waitFor();

    await phone.button('PDF').click();
    const {name, bytes} = await phone.fileFrom(payAsGuest(phone));
    assert.equal(name, `Lopin-${cadastralRef}.pdf`);
    assert.match(
      bytes.toString('latin1'),
      /^%PDF-[^]*\/Lang \(fr[^]*%%EOF\s*$/,
    );
  });
});
