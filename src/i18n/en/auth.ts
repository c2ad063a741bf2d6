export const auth = {
  titles: {
    SignIn: 'Sign in',
    ServerAddress: 'Server address',
  },
  errors: {},
  fieldErrors: {},
};
