import * as z from 'zod';

/** Scheme, host and port. React Native's URL class does not validate its input. */
const ADDRESS_PATTERN =
  /^(https?:\/\/)?((?:[a-z\d][a-z\d.-]*|\[[\da-f:]+\])(?::\d{1,5})?)(?:[/?#]\S*)?$/;

/** Parses a host name, or any link to the server, into its origin. The scheme defaults to HTTPS. */
export const serverUrlSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1)
  .refine(address => ADDRESS_PATTERN.test(address), {
    message: 'address must be a host name or an HTTP(S) URL',
    params: {code: 'invalid_server_url'},
  })
  .transform(address =>
    address.replace(
      ADDRESS_PATTERN,
      (_match, scheme = 'https://', host) => scheme + host,
    ),
  );
