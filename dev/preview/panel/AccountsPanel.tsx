import {useEffect, useState} from 'react';
import {STORE_ANSWERS, type StoreState} from '../../accounts/storeState';
import type {DevInfo} from '../../tour';
import {devApi} from '../devApi';
import Group from './Group';

const POLL_MS = 1000;
const SHOWN = 3;

const ANSWER_LABELS = {
  confirm: 'confirms',
  refuse: 'refuses',
  timeout: 'times out',
  pending: 'leaves it pending',
};

const PASS_ENDS = [
  ['now', 0],
  ['in 1 minute', 1],
  ['in 24 hours', 24 * 60],
] as const;

type Mail = {to: string; text: string};

/** The app asks for its account when it returns to the foreground. */
const wakePhone = () =>
  window.frames[0]?.document.dispatchEvent(new Event('visibilitychange'));

const changeOrder = (id: string, change: 'confirm' | 'refund') =>
  devApi('POST', `/dev/store/orders/${id}/${change}`, {}).then(wakePhone);

const endPassIn = async (email: string, minutes: number) => {
  const {clockLeadMs} = await devApi<DevInfo>('GET', '/dev/info');
  const passUntil = new Date(Date.now() + clockLeadMs + minutes * 60_000);
  await devApi('POST', '/dev/pass', {email, passUntil});
  wakePhone();
};

const AccountsPanel = () => {
  const [mails, setMails] = useState<{items: Mail[]}>({items: []});
  const [store, setStore] = useState<StoreState>({
    answer: 'confirm',
    orders: [],
  });
  const email = mails.items[0]?.to;

  useEffect(() => {
    const poll = () =>
      Promise.allSettled([
        devApi<typeof mails>('GET', '/dev/mail').then(setMails),
        devApi<StoreState>('GET', '/dev/store').then(setStore),
      ]);
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  const handleAnswer = (answer: string) =>
    devApi<StoreState>('PUT', '/dev/store', {answer}).then(setStore);

  return (
    <>
      <Group title="Mailbox" isOpen>
        {!email && <p>Sign in with any address: its code arrives here.</p>}
        {mails.items.slice(0, SHOWN).map(({to, text}) => (
          <p key={to + text}>
            <code>{text.match(/\d{6}/)}</code> for {to}
          </p>
        ))}
      </Group>
      <Group title="App store">
        <label>
          On a purchase, the store
          <select
            value={store.answer}
            onChange={({target}) => handleAnswer(target.value)}>
            {STORE_ANSWERS.map(answer => (
              <option key={answer} value={answer}>
                {ANSWER_LABELS[answer]}
              </option>
            ))}
          </select>
        </label>
        {store.orders.slice(0, SHOWN).map(({id, product, state}) => (
          <p key={id}>
            <code>{product}</code> {state}{' '}
            {state === 'pending' && (
              <button onClick={() => changeOrder(id, 'confirm')}>
                Confirm
              </button>
            )}
            {state === 'paid' && (
              <button onClick={() => changeOrder(id, 'refund')}>Refund</button>
            )}
          </p>
        ))}
        {email && (
          <>
            <p>Give {email} a pass that ends:</p>
            <div className="buttons">
              {PASS_ENDS.map(([label, minutes]) => (
                <button key={label} onClick={() => endPassIn(email, minutes)}>
                  {label}
                </button>
              ))}
            </div>
          </>
        )}
      </Group>
    </>
  );
};

export default AccountsPanel;
