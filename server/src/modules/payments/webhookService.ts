import type {IncomingHttpHeaders} from 'node:http';
import type {ServiceContext} from '../../core/context';
import {recordCapture} from './captureService';
import {syncAccount} from './payoutService';
import {requirePaymentGateway} from './processor';
import {syncRefund} from './refundService';

/** A rejection becomes an error status, which makes the processor deliver the event again. */
export async function handleWebhook(
  context: ServiceContext,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const event = requirePaymentGateway(context).parseWebhook(body, headers);
  switch (event?.type) {
    case 'captured':
      return recordCapture(context, event.capture);
    case 'refundChanged':
      return syncRefund(context, event.refundRef);
    case 'accountChanged':
      return syncAccount(context, event.accountRef);
  }
}
