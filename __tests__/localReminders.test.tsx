import {waitFor} from '@testing-library/react-native';
import {navigationRef} from '../src/navigation/navigationRef';
import {reconcileLocalReminders} from '../src/services/localReminders';
import {setUpGroup} from '../test/contract/publicApi';
import {setAppState} from './support/appState';
import {createFakeAdapters} from './support/fakeAdapters';
import {renderApp, setUpServer, waitUntilIdle} from './support/renderApp';

const FUTURE_MS = Date.parse('2100-01-01T08:00:00Z');

describe('reconcileLocalReminders', () => {
  const buildReminder = (id, alertAtMs = FUTURE_MS) => ({
    id,
    reservationId: id,
    title: 'Due',
    body: '',
    alertAtMs,
  });

  function createFixture(overrides = {}) {
    const scheduler = {...createFakeAdapters().reminderScheduler, ...overrides};
    async function applyReminders(reminders, {signal} = new AbortController()) {
      await reconcileLocalReminders({
        scheduler,
        reminders,
        signal,
        channelName: 'Reminders',
      });
      return scheduler.listPendingReminders();
    }
    return {scheduler, applyReminders};
  }

  it('adds, moves and cancels reminders, and skips past ones', async () => {
    const {applyReminders} = createFixture();
    await applyReminders([buildReminder('moved'), buildReminder('returned')]);
    const expected = [
      buildReminder('moved', FUTURE_MS + 1000),
      buildReminder('added'),
    ];
    expect(
      await applyReminders([buildReminder('past', 0), ...expected]),
    ).toEqual(expected);
  });

  it('keeps the soonest maxPendingCount', async () => {
    const reminders = ['a', 'b', 'c'].map(id => buildReminder(id));
    expect(
      await createFixture({maxPendingCount: 2}).applyReminders(reminders),
    ).toEqual(reminders.slice(0, 2));
  });

  it('does not ask again after permission was denied', async () => {
    const {scheduler, applyReminders} = createFixture({
      getPermission: async () => 'denied',
    });
    expect(await applyReminders([buildReminder('a')])).toEqual([]);
    expect(scheduler.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules nothing when the session ends during the permission prompt', async () => {
    const controller = new AbortController();
    const {applyReminders} = createFixture({
      requestPermission: async () => controller.abort() ?? 'granted',
    });
    expect(await applyReminders([buildReminder('a')], controller)).toEqual([]);
  });
});

describe('in the app', () => {
  let alerts = [];
  const server = setUpServer({
    'GET /reminders': () => ({data: alerts, nextCursor: null}),
  });

  async function resumeWithAlerts(newAlerts) {
    await setAppState('background');
    alerts = newAlerts;
    await setAppState('active');
  }

  it('asks for permission at the first reminder, opens its reservation, and cancels it when the server drops it', async () => {
    const group = await setUpGroup(server);
    const {reminderScheduler, pressReminder} = await renderApp(server, {
      user: group.admin,
    });
    await waitUntilIdle();
    expect(reminderScheduler.requestPermission).not.toHaveBeenCalled();

    const period = {startDate: '2027-03-10', endDate: '2027-03-12'};
    const {
      body: {id: reservationId},
    } = await group.reserveItem(group.admin, await group.createItem(), period);
    await resumeWithAlerts([
      {
        kind: 'due',
        reservationId,
        itemName: 'Tripod',
        period,
        alertAt: new Date(FUTURE_MS),
      },
    ]);
    await waitFor(async () =>
      expect(await reminderScheduler.listPendingReminders()).toMatchObject([
        {title: 'Tripod is due back soon', alertAtMs: FUTURE_MS},
      ]),
    );
    expect(reminderScheduler.requestPermission).toHaveBeenCalledTimes(1);

    pressReminder(reservationId);
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'Reservation',
        params: {reservationId},
      }),
    );

    await resumeWithAlerts([]);
    await waitFor(async () =>
      expect(await reminderScheduler.listPendingReminders()).toEqual([]),
    );
  });
});
