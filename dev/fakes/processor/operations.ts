import * as z from 'zod';
import {generateId, ProcessorError, type ProcessorObjects} from './objects';
import type {ObjectTransaction} from './objectStore';

export interface OperationInput extends ObjectTransaction {
  /** The form fields, query and path parameters together. */
  parameters: unknown;
  nowSeconds: number;
  pagesUrl: string;
  refundStatus: string;
}

type Session = ProcessorObjects['session'];

// Stripe's documented limits, stated here independently of the app's own table.
const MINIMUM_CHARGES: Partial<Record<string, number>> = {
  eur: 50,
  gbp: 30,
  jpy: 50,
  usd: 50,
};
const MAXIMUM_CHARGE = 99_999_999;
const MIN_EXPIRY_SECONDS = 30 * 60;
const MAX_EXPIRY_SECONDS = 24 * 3600;

const integerSchema = z.coerce.number().int().min(0);
const idSchema = z.object({id: z.string()});
const paymentIntentSchema = z.object({payment_intent: z.string()});
const sessionSchema = z.strictObject({
  mode: z.literal('payment'),
  allowed_payment_method_types: z.array(z.string()),
  adaptive_pricing: z.object({enabled: z.stringbool()}),
  client_reference_id: z.string().max(200),
  line_items: z.tuple([
    z.object({
      quantity: integerSchema,
      price_data: z.object({
        currency: z.string().regex(/^[a-z]{3}$/),
        unit_amount: integerSchema.max(MAXIMUM_CHARGE),
        product_data: z.object({name: z.string().min(1)}),
      }),
    }),
  ]),
  payment_intent_data: z.object({
    application_fee_amount: integerSchema.default(0),
    transfer_data: z.object({destination: z.string()}),
  }),
  success_url: z.url(),
  cancel_url: z.url(),
  expires_at: integerSchema,
});

export async function createSession({
  parameters,
  nowSeconds,
  pagesUrl,
  getObject,
  saveObject,
}: OperationInput): Promise<Session> {
  const {
    line_items: [{quantity, price_data: price}],
    payment_intent_data: intent,
    ...fields
  } = sessionSchema.parse(parameters);
  const amount = quantity * price.unit_amount;
  const lifetimeSeconds = fields.expires_at - nowSeconds;
  const account = await getObject('account', {
    id: intent.transfer_data.destination,
  });
  if (
    lifetimeSeconds < MIN_EXPIRY_SECONDS ||
    lifetimeSeconds > MAX_EXPIRY_SECONDS
  ) {
    throw new ProcessorError(
      `expires_at is ${lifetimeSeconds} s ahead; it must be 30 minutes to 24 hours ahead`,
    );
  }
  if (amount < (MINIMUM_CHARGES[price.currency] ?? 1)) {
    throw new ProcessorError(
      `amount ${amount} ${price.currency} is below the minimum charge`,
      'amount_too_small',
    );
  }
  if (account.capabilities?.transfers !== 'active') {
    throw new ProcessorError(
      `destination ${account.id} lacks the transfers capability`,
    );
  }
  const id = generateId('cs_test');
  return saveObject('session', {
    ...fields,
    id,
    url: `${pagesUrl}/checkout/${id}`,
    status: 'open',
    payment_status: 'unpaid',
    payment_intent: null,
    amount_total: amount,
    currency: price.currency,
    metadata: {
      productName: price.product_data.name,
      destination: account.id,
      applicationFee: intent.application_fee_amount,
    },
  });
}

export async function retrieveSession({
  parameters,
  nowSeconds,
  getObject,
}: OperationInput): Promise<Session> {
  const session = await getObject('session', idSchema.parse(parameters));
  return session.status === 'open' && session.expires_at <= nowSeconds
    ? {...session, status: 'expired'}
    : session;
}

export async function retrieveOpenSession(
  input: OperationInput,
): Promise<Session> {
  const session = await retrieveSession(input);
  if (session.status !== 'open') {
    throw new ProcessorError(`This checkout is ${session.status}.`);
  }
  return session;
}

export async function expireSession(input: OperationInput): Promise<Session> {
  return input.saveObject('session', {
    ...(await retrieveOpenSession(input)),
    status: 'expired',
    url: null,
  });
}

export async function paySession(input: OperationInput): Promise<Session> {
  return input.saveObject('session', {
    ...(await retrieveOpenSession(input)),
    status: 'complete',
    payment_status: 'paid',
    payment_intent: generateId('pi'),
    url: null,
  });
}

export async function listRefunds({
  parameters,
  listObjects,
}: OperationInput): Promise<{
  object: 'list';
  data: ProcessorObjects['refund'][];
}> {
  return {
    object: 'list',
    data: await listObjects('refund', paymentIntentSchema.parse(parameters)),
  };
}

export async function createRefund(
  input: OperationInput,
): Promise<ProcessorObjects['refund']> {
  const fields = paymentIntentSchema.parse(input.parameters);
  const session = await input.getObject('session', fields);
  if (
    (await listRefunds(input)).data.some(refund => refund.status !== 'failed')
  ) {
    throw new ProcessorError(
      `${fields.payment_intent} has already been refunded`,
      'charge_already_refunded',
    );
  }
  return input.saveObject('refund', {
    ...fields,
    id: generateId('re'),
    amount: session.amount_total,
    status: input.refundStatus,
  });
}

export function retrieveRefund({
  parameters,
  getObject,
}: OperationInput): Promise<ProcessorObjects['refund']> {
  return getObject('refund', idSchema.parse(parameters));
}

export function buildAccount(
  id: string,
  isReady: boolean,
): ProcessorObjects['account'] {
  return {
    id,
    payouts_enabled: isReady,
    capabilities: {transfers: isReady ? 'active' : 'inactive'},
  };
}

export function createAccount({
  saveObject,
}: OperationInput): Promise<ProcessorObjects['account']> {
  return saveObject('account', buildAccount(generateId('acct'), false));
}

export function retrieveAccount({
  parameters,
  getObject,
}: OperationInput): Promise<ProcessorObjects['account']> {
  return getObject('account', idSchema.parse(parameters));
}

const accountLinkSchema = z.strictObject({
  account: z.string(),
  type: z.literal('account_onboarding'),
  return_url: z.url(),
  refresh_url: z.url(),
});

export async function createAccountLink({
  parameters,
  pagesUrl,
  getObject,
  saveObject,
}: OperationInput): Promise<ProcessorObjects['accountLink']> {
  const fields = accountLinkSchema.parse(parameters);
  await getObject('account', {id: fields.account});
  const id = generateId('link');
  return saveObject('accountLink', {
    ...fields,
    id,
    url: `${pagesUrl}/onboarding/${id}`,
    isUsed: false,
  });
}

export async function redeemAccountLink({
  parameters,
  getObject,
  saveObject,
}: OperationInput): Promise<ProcessorObjects['accountLink']> {
  const link = await getObject('accountLink', idSchema.parse(parameters));
  if (link.isUsed) {
    throw new ProcessorError('This link has already been used.');
  }
  return saveObject('accountLink', {...link, isUsed: true});
}
