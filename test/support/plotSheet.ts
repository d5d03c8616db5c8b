import type {Phone} from './browser';

export const section = ({page}: Phone, title: string) =>
  page.getByRole('region', {name: title, exact: true});

/** Waits until the sheet on screen has no section still loading. */
export const settled = async ({page}: Phone) => {
  const cards = page.getByRole('region');
  await cards.nth(7).waitFor();
  await cards.getByRole('progressbar').first().waitFor({state: 'detached'});
};

export const openSheet = async (phone: Phone, cadastralRef: string) => {
  await phone.openLink(`lopin://plot/${cadastralRef}`);
  await settled(phone);
};
