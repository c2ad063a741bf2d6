import Stripe from 'stripe';
import type {Clock} from '../../../server/src/gateways/Clock';
import {generateId, type WebhookEvent} from './objects';
import type {ObjectStore, ObjectTransaction} from './objectStore';
import {buildAccount, retrieveRefund, type OperationInput} from './operations';

export const SECRET_KEY = 'fake-processor-key';
export const WEBHOOK_SECRET = 'fake-processor-webhook-secret';

/** Tests assign these to inject faults. */
export interface ProcessorBehaviour {
  isAvailable: boolean;
  deliversWebhooks: boolean;
  /** The status of a new refund. */
  refundStatus: 'succeeded' | 'pending' | 'failed';
}

export const DEFAULT_BEHAVIOUR: ProcessorBehaviour = {
  isAvailable: true,
  deliversWebhooks: true,
  refundStatus: 'succeeded',
};

export interface FakeProcessor extends Pick<ObjectTransaction, 'listObjects'> {
  behaviour: ProcessorBehaviour;
  /** Every event of this process, delivered or not, oldest first. */
  events: WebhookEvent[];
  runOperation<Result>(
    parameters: unknown,
    operation: (input: OperationInput) => Promise<Result>,
  ): Promise<Result>;
  emitEvent(type: WebhookEvent['type'], object: object): Promise<void>;
  /** Returns the webhook's HTTP status. */
  deliverEvent(
    event: WebhookEvent,
    signing?: {secret?: string; timestamp?: number},
  ): Promise<number>;
  setRefundStatus(id: string, status: 'succeeded' | 'failed'): Promise<void>;
  setAccountReady(id: string, isReady: boolean): Promise<void>;
}

export interface ProcessorOptions {
  clock: Clock;
  /** Where the browser reaches the checkout and onboarding pages. */
  pagesUrl: string;
  webhookUrl: string;
}

export function createFakeProcessor(
  store: ObjectStore,
  {clock, pagesUrl, webhookUrl}: ProcessorOptions,
): FakeProcessor {
  const getNowSeconds = (): number => Math.floor(clock.now().getTime() / 1000);

  const processor: FakeProcessor = {
    behaviour: {...DEFAULT_BEHAVIOUR},
    events: [],
    listObjects: (kind, fields) =>
      store.runExclusive(transaction => transaction.listObjects(kind, fields)),
    runOperation: (parameters, operation) =>
      store.runExclusive(transaction =>
        operation({
          ...transaction,
          parameters,
          pagesUrl,
          nowSeconds: getNowSeconds(),
          refundStatus: processor.behaviour.refundStatus,
        }),
      ),
    async emitEvent(type, object) {
      const event: WebhookEvent = {
        id: generateId('evt'),
        object: 'event',
        type,
        data: {object},
      };
      processor.events.push(event);
      if (processor.behaviour.deliversWebhooks) {
        await processor.deliverEvent(event);
      }
    },
    async deliverEvent(event, signing) {
      const payload = JSON.stringify(event);
      const signature = Stripe.webhooks.generateTestHeaderString({
        payload,
        secret: WEBHOOK_SECRET,
        timestamp: getNowSeconds(),
        ...signing,
      });
      const response = await fetch(webhookUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'Stripe-Signature': signature,
        },
        body: payload,
      });
      await response.arrayBuffer();
      return response.status;
    },
    async setRefundStatus(id, status) {
      const refund = await processor.runOperation({id}, async input =>
        input.saveObject('refund', {...(await retrieveRefund(input)), status}),
      );
      await processor.emitEvent(
        status === 'failed' ? 'refund.failed' : 'refund.updated',
        refund,
      );
    },
    async setAccountReady(id, isReady) {
      await processor.emitEvent(
        'account.updated',
        await store.runExclusive(({saveObject}) =>
          saveObject('account', buildAccount(id, isReady)),
        ),
      );
    },
  };
  return processor;
}
