export default {
  signIn: 'Sign in',
  prompt: {
    title: 'Sign in to save',
    message:
      'A free account keeps your plots, notes and searches, on all your phones and offline.',
    accept: 'Continue with email',
  },
  reasons: {
    none: 'Your plots, on all your phones',
    save: 'Keep it in your account',
    purchase: 'An account holds your purchase',
    expired: 'Your session has ended',
  },
  howItWorks:
    'No password: we email you a code. If you are new, this creates your free account.',
  email: 'Email address',
  badEmail: 'Type a whole address, like name@example.com.',
  sendCode: 'Send me a code',
  checkMail: 'Check your email',
  codeSent: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
  code: '6-digit code',
  badCode: 'Type the 6 digits from the email.',
  resend: 'Send a new code',
  codeResent: 'A new code is on its way.',
  changeAddress: 'Use another address',
  refusals: {
    wrong_code:
      'This code is wrong or no longer works. Check the latest email, or ask for a new code.',
    too_many_codes:
      'Too many codes were asked for this address. Try again later.',
    mail_failed:
      'The email could not be sent. Check the address and try again.',
  },
};
