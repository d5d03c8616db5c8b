import type {Phone} from './browser';
import type {TestStack} from './stack';

let addresses = 0;

/** An address gets only a few codes in a row, so each test takes its own. */
export const newEmail = () => `user${++addresses}@example.com`;

/** On the sign-in screen: types the address, then the code from the mailbox. */
export const fillSignIn = async (
  phone: Phone,
  stack: TestStack,
  email = newEmail(),
) => {
  const address = phone.field(/^(Email address|Adresse e-mail)$/);
  await address.fill(email);
  await address.press('Enter');
  const code = phone.field(/^(6-digit code|Code à 6 chiffres)$/);
  await code.waitFor();
  await code.fill(await stack.mailedCode(email));
  await code.waitFor({state: 'detached'});
  return email;
};

type SignInOptions = {email?: string; passMinutes?: number};

/** From any tab: signs in through Settings, and goes back to the map. */
export const signInOnPhone = async (
  phone: Phone,
  stack: TestStack,
  {email = newEmail(), passMinutes}: SignInOptions = {},
) => {
  if (passMinutes) {
    const passUntil = new Date(+stack.clock.now() + passMinutes * 60_000);
    await stack.post('/dev/pass', {email, passUntil});
  }
  await phone.tab(/Settings|Réglages/).click();
  await phone.button(/^(Sign in|Se connecter)$/).click();
  await fillSignIn(phone, stack, email);
  await phone.tab(/Map|Carte/).click();
  return email;
};

/** On the paywall. A guest then gets the sign-in screen. */
export const buyPass = (phone: Phone) =>
  phone.button(/^(Buy the 24-hour pass|Acheter le pass 24\sh)$/).click();

/** Brings the app to the foreground, which makes it ask for news of the account. */
export const returnToApp = ({page}: Phone) =>
  page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
