export const auth = {
  titles: {SignIn: 'Sign in', ServerAddress: 'Server address'},
  tagline: 'Borrow and lend equipment and books within your group.',
  reasons: {
    JoinGroup: 'Sign in or sign up to accept your invitation.',
    ItemCode: 'Sign in, sign up or scan your card to open this item.',
    cardRefused:
      'That card isn’t valid, so nobody is signed in. Scan it again, or ask an admin for a new card.',
    revoked: 'You’ve been signed out. Please sign in again.',
  },
  mode: 'Sign in or sign up',
  signUp: 'Sign up',
  name: 'Your name',
  nameHint: 'People in your groups see this name.',
  email: 'Email address',
  emailHint: 'We’ll email you a code. No password needed.',
  sendCode: 'Send code',
  scanCard: 'Scan membership card',
  code: {
    title: 'Check your email',
    sent: 'We sent a code to {{email}}.',
    sentIfKnown:
      'If {{email}} has an account, we sent it a code. New here? Go back and choose Sign up.',
    label: '6-digit code',
    hint: 'It works for 10 minutes. Check your spam folder too.',
    resend: 'Send a new code',
    resent: 'New code sent',
  },
  server: {
    title: 'Connect to your group’s server',
    explanation:
      'Enter the address where your group opens Lendcrate in a browser, or paste an invitation link.',
    signOutWarning: 'Changing the address signs you out.',
    connect: 'Connect',
  },
  errors: {
    invalid_code:
      'That code is wrong or has expired. Check it, or send a new code.',
  },
  fieldErrors: {
    invalid_code_format: 'Enter the 6 digits from the email.',
    invalid_server_url: 'Enter an address like lend.example.org.',
    server_not_found:
      'No Lendcrate server answered here. Check the address and your connection.',
  },
};
