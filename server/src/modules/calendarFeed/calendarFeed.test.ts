import ICAL from 'ical.js';
import {expect, it} from 'vitest';
import {createLendingFixture} from '../../../../test/support/lending';
import {buildDays, buildHours} from '../../../../test/support/periods';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

it.each([
  ['Asia/Tokyo', '05'],
  ['America/Los_Angeles', '21'],
])(
  'lists own loans in %s with the right last day, as parsed by ical.js',
  async (timeZone, expectedHour) => {
    const name = '三脚; large, \\ END:VEVENT';
    const {admin, member, createReservation, requestAction} =
      await createLendingFixture(server, {name, hourly: true}, {timeZone});
    await createReservation(buildDays(10, 12));
    await createReservation(buildHours(20, '14:00', '14:30'));
    await createReservation(buildDays(25), admin);
    await requestAction(await createReservation(buildDays(27)), 'cancel');

    const {body} = await server.anonymous.get(
      (await member.post('/calendar-feed')).body.url,
    );

    const events = new ICAL.Component(ICAL.parse(body))
      .getAllSubcomponents('vevent')
      .map(component => new ICAL.Event(component));
    expect(
      events.map(event => [
        event.summary,
        String(event.startDate),
        String(event.endDate),
      ]),
    ).toEqual([
      [
        name,
        `2027-03-20T${expectedHour}:00:00Z`,
        `2027-03-20T${expectedHour}:30:00Z`,
      ],
      [name, '2027-03-10', '2027-03-13'],
    ]);
  },
);

it.each([
  ['replaced', user => user.post('/calendar-feed')],
  ['revoked', user => user.delete('/calendar-feed')],
  ['left by a deleted account', user => user.delete('/me')],
])('returns 404 for a URL that was %s', async (_description, endFeed) => {
  const user = await server.createUser();
  const {url} = (await user.post('/calendar-feed')).body;
  expect((await user.get('/calendar-feed')).body.url).toBe(url);
  await endFeed(user);
  expect((await server.anonymous.get(url)).status).toBe(404);
});
