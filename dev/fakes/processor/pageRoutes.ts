import {formatMajorUnits} from '@lendcrate/domain';
import escapeHtml from 'escape-html';
import express, {Router, type ErrorRequestHandler} from 'express';
import {generateId, ProcessorError} from './objects';
import {
  paySession,
  redeemAccountLink,
  retrieveOpenSession,
  retrieveSession,
} from './operations';
import type {FakeProcessor} from './processor';

function renderPage(
  title: string,
  paragraphs: string[],
  labelsByResult: Record<string, string> = {},
): string {
  const buttons = Object.entries(labelsByResult).map(
    ([result, label]) =>
      `<button name="result" value="${result}">${label}</button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<link rel="stylesheet" href="/dev/page.css">
<header><h1>${title}</h1></header>
<main><section>
${paragraphs.map(text => `<p>${escapeHtml(text)}</p>`).join('')}
<form method="post">${buttons.join(' ')}</form>
</section></main>
</html>`;
}

const sendErrorPage: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  response
    .status(error.status ?? 500)
    .send(renderPage('Test card processor', [error.message]));
};

/** The pages that a borrower or an admin sees in place of Stripe's. */
export function createPageRouter(processor: FakeProcessor): Router {
  return Router()
    .use(express.urlencoded())
    .get('/checkout/:id', async (request, response) => {
      const session = await processor.runOperation(
        request.params,
        retrieveOpenSession,
      );
      const currency = session.currency.toUpperCase();
      response.send(
        renderPage(
          'Test checkout',
          [
            `${session.metadata.productName}: ${formatMajorUnits(session.amount_total, currency)} ${currency}`,
            'declined' in request.query
              ? 'Your card was declined.'
              : 'No real money moves. Choose a result.',
          ],
          {paid: 'Pay', declined: 'Decline the card', cancelled: 'Cancel'},
        ),
      );
    })
    .post('/checkout/:id', async (request, response) => {
      switch (request.body?.result) {
        case 'paid': {
          const session = await processor.runOperation(
            request.params,
            paySession,
          );
          await processor.emitEvent('checkout.session.completed', session);
          return response.redirect(303, session.success_url);
        }
        case 'declined':
          await processor.emitEvent('payment_intent.payment_failed', {
            id: generateId('pi'),
          });
          return response.redirect(303, '?declined');
        case 'cancelled':
          return response.redirect(
            303,
            (await processor.runOperation(request.params, retrieveSession))
              .cancel_url,
          );
        default:
          throw new ProcessorError(
            'result must be paid, declined or cancelled',
          );
      }
    })
    .get('/onboarding/:id', (_request, response) => {
      response.send(
        renderPage(
          'Test payout onboarding',
          ['No bank details are needed here.'],
          {completed: 'Complete onboarding'},
        ),
      );
    })
    .post('/onboarding/:id', async (request, response) => {
      const link = await processor.runOperation(
        request.params,
        redeemAccountLink,
      );
      await processor.setAccountReady(link.account, true);
      response.redirect(303, link.return_url);
    })
    .use(sendErrorPage);
}
