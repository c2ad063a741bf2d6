import {
  addDays,
  getLocalDate,
  type CreatedReservation,
  type DayPeriod,
  type Item,
} from '@lendcrate/domain';
import sharp from 'sharp';
import {buildFileForm, requireSuccess, type ApiClient} from '../apiClient';
import type {DevServer} from '../startDevServer';
import {createUserClient, type UserClient} from '../userClients';

/** Appears in every text that a sample stores, so that a leak of it can be detected. */
export const PRIVATE_TEXT = 'Confidential';

export interface RequestSample {
  /** `id` defaults to the group's. */
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  file?: {name: string; content: Uint8Array | string};
  /** The client whose request succeeds; defaults to the admin. */
  sender?: ApiClient;
}

/** Keyed by `METHOD path`. Each function creates what its request needs. */
export type RouteSamples = Record<
  string,
  (scope: SampleScope) => RequestSample | Promise<RequestSample>
>;

export interface SampleGroup {
  server: DevServer;
  /** Its time zone is UTC and its payout account is ready. */
  groupId: string;
  admin: UserClient;
  /** The borrower and author in every sample. */
  member: UserClient;
}

export interface SampleScope extends SampleGroup {
  /** Today and tomorrow. */
  days: DayPeriod;
  createUser(): Promise<UserClient>;
  /** Posts body to a path under /groups/:id/ as the admin. */
  createResource(
    path: string,
    body?: object,
  ): Promise<Record<'id' | 'token' | 'cardToken', string>>;
  createItem(fields?: object): Promise<Item>;
  /** Reserves a new item, then applies each transition. */
  createReservation(
    transitions?: string[],
    itemFields?: object,
  ): Promise<CreatedReservation>;
  createUpload(client: ApiClient, purpose: string): Promise<string>;
}

export function createImage(): Promise<Buffer> {
  return sharp({
    create: {width: 64, height: 48, channels: 3, background: 'teal'},
  })
    .jpeg()
    .toBuffer();
}

export function createSampleScope(group: SampleGroup): SampleScope {
  const {server, groupId, admin, member} = group;
  const today = getLocalDate(server.clock.now().getTime(), 'UTC');
  const scope: SampleScope = {
    ...group,
    days: {startDate: today, endDate: addDays(today, 1)},
    createUser: () => createUserClient(server.runtime.context, server.url, {}),
    createResource: (path, body) =>
      requireSuccess(admin.post(`/groups/${groupId}/${path}`, body)),
    createItem: fields =>
      requireSuccess(
        admin.post('/items', {
          name: PRIVATE_TEXT,
          groupIds: [groupId],
          userReturn: false,
          ...fields,
        }),
      ),
    async createReservation(transitions = [], itemFields = {}) {
      const item = await scope.createItem(itemFields);
      const reservation = await requireSuccess(
        member.post('/reservations', {itemId: item.id, groupId, ...scope.days}),
      );
      for (const transition of transitions) {
        await requireSuccess(
          member.post(`/reservations/${reservation.id}/${transition}`),
        );
      }
      return reservation;
    },
    async createUpload(client, purpose) {
      const {url} = await requireSuccess(
        client.post(
          '/uploads',
          buildFileForm('photo.jpg', await createImage(), {purpose}),
        ),
      );
      return url;
    },
  };
  return scope;
}

/** A sample whose `id` parameter is that of resource. */
export async function targetResource(
  resource: Promise<{id: string}>,
  sample: RequestSample = {},
): Promise<RequestSample> {
  return {...sample, params: {id: (await resource).id, ...sample.params}};
}

export function shareSample(
  routeKeys: string[],
  buildSample: RouteSamples[string],
): RouteSamples {
  return Object.fromEntries(routeKeys.map(routeKey => [routeKey, buildSample]));
}
