import {fireEvent, screen} from '@testing-library/react-native';
import {setUpGroup} from '../test/contract/publicApi';
import {pressControl, renderApp, setUpServer} from './support/renderApp';

const checkoutUrl = 'https://checkout.example/session';
let reservation;
const server = setUpServer({
  'GET /reservations/:id': () => reservation,
  'POST /reservations/:id/checkout': () => ({checkoutUrl}),
  'POST /reservations/:id/payment/sync': () => ({
    payment: null,
    cancellationRefund: null,
  }),
});

it("reloads a failed WebView, leaves it at the return URL, and takes the result from the server's state", async () => {
  const group = await setUpGroup(server);
  const {body} = await group.reserveItem(
    group.admin,
    await group.createItem(),
    {startDate: '2027-03-10', endDate: '2027-03-11'},
  );
  reservation = {
    ...body,
    status: 'pending_payment',
    fee: 400,
    paymentSecondsLeft: 600,
  };
  const returnUrl = `https://lend.example/app/reservations/${body.id}/pay?checkout=completed`;
  await renderApp(server, {
    user: group.admin,
    path: `reservations/${body.id}/pay`,
  });

  fireEvent(await screen.findByTestId('checkout'), 'loadError');
  await screen.findByText('The checkout didn’t load');
  await pressControl('Retry');

  const checkoutView = await screen.findByTestId('checkout');
  expect(checkoutView.props.checkoutUrl).toBe(checkoutUrl);
  expect([checkoutUrl, returnUrl].map(checkoutView.props.isReturnUrl)).toEqual([
    false,
    true,
  ]);
  fireEvent(checkoutView, 'return', returnUrl);
  expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();

  await pressControl('Pay now');
  const reopenedView = await screen.findByTestId('checkout');
  reservation = {...reservation, status: 'reserved'};
  fireEvent(reopenedView, 'return', returnUrl);
  expect(await screen.findByText('Payment confirmed')).toBeOnTheScreen();
});
