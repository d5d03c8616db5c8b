export type Mail = {to: string; subject: string; text: string};
export type Mailer = {send: (mail: Mail) => Promise<void>};
export const createSmtpMailer = (_url: string, _from: string): Mailer => ({
  send: async () => {},
});
