import {hostname} from 'node:os';
import {unescape} from 'node:querystring';
import {createTransport} from 'nodemailer';

export type Mail = {to: string; subject: string; text: string};
export type Mailer = {send: (mail: Mail) => Promise<void>};

// Someone is waiting for the code; nodemailer's own timeouts run to minutes.
const TIMEOUT_MS = 10_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** A provider lets an account send as itself, and a local relay as its machine. */
const defaultSender = ({username}: URL) => {
  const account = unescape(username);
  return {
    name: 'Lopin',
    address: account.includes('@') ? account : `no-reply@${hostname()}`,
  };
};

export const createSmtpMailer = (url: string, from?: string): Mailer => {
  // nodemailer reads its options from the address, where the operator's come first.
  const address = new URL(url);
  // A relay on this machine has no certificate, or signs its own.
  const isRemote = !LOOPBACK.includes(address.hostname);
  const defaults = {
    requireTLS: isRemote,
    'tls.rejectUnauthorized': isRemote,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!address.searchParams.has(name)) {
      address.searchParams.set(name, String(value));
    }
  }
  const transport = createTransport(address.href, {
    from: from ?? defaultSender(address),
    // Keeps out-of-office replies from quoting the code.
    headers: {'Auto-Submitted': 'auto-generated'},
  });
  return {
    send: async mail => {
      await transport.sendMail(mail);
    },
  };
};
