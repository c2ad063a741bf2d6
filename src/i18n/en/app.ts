export const app = {
  name: 'Lendcrate',
  offline: 'Offline',
  offlineDetail: 'Showing saved data',
  back: 'Back',
  goHome: 'Go to Home',
  screenFailed: {
    title: 'This screen could not be opened',
    message: 'Check your connection and try again.',
  },
  adminOnly: {
    title: 'For group admins only',
    message: 'Ask an admin of this group if you need something changed.',
  },
  errors: {
    timeout: 'The server took too long to answer. Try again.',
    network_error:
      'Can’t reach the server. Check your connection and try again.',
    request_cancelled: 'The request was cancelled.',
    unknown: 'Something went wrong. Try again.',
    unauthenticated: 'Please sign in again.',
    forbidden: 'You don’t have permission to do this.',
    not_found: 'We couldn’t find this. It may have been removed.',
    concurrent_update: 'Someone else changed this at the same time. Try again.',
    open_reservations:
      'There are still open loans or reservations. Return or cancel them first.',
    payload_too_large: 'This is too large to send.',
    validation_failed: 'Some details aren’t valid. Check them and try again.',
    idempotency_key_reused:
      'This was already sent with different details. Try again.',
    rate_limited: 'Too many attempts. Wait a while and try again.',
    internal_error: 'Something went wrong on the server. Try again.',
    service_unavailable:
      'The service is unavailable right now. Try again shortly.',
  },
  fieldErrors: {
    required: 'This is required.',
    invalid: 'This isn’t valid.',
    too_small: 'Enter {{minimum}} or more.',
    too_big: 'Enter {{maximum}} or less.',
    too_long: 'Use at most {{maximum}} characters.',
    too_many: 'Add at most {{maximum}}.',
    invalid_email: 'Enter an email address, like name@example.com.',
    invalid_integer: 'Enter a whole number.',
    invalid_characters: 'This contains characters that can’t be saved.',
    invalid_time_zone: 'Choose a time zone from the list.',
    invalid_currency: 'Choose a currency from the list.',
  },
};
