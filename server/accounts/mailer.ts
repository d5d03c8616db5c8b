import {createTransport} from 'nodemailer';

export type Mail = {to: string; subject: string; text: string};
export type Mailer = {send: (mail: Mail) => Promise<void>};

// Someone is waiting for the code; nodemailer's own timeouts run to minutes.
const TIMEOUT_MS = 10_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export const createSmtpMailer = (url: string, from: string): Mailer => {
  // nodemailer reads its options from the address, where the operator's come first.
  const address = new URL(url);
  const defaults = {
    requireTLS: !LOOPBACK.includes(address.hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!address.searchParams.has(name)) {
      address.searchParams.set(name, String(value));
    }
  }
  const transport = createTransport(address.href);
  return {
    send: async mail => {
      await transport.sendMail({...mail, from});
    },
  };
};
