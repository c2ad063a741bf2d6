import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {
  addDays,
  DAY_MS,
  getLocalDate,
  type Group,
  type Item,
  type Reservation,
} from '@lendcrate/domain';
import sharp from 'sharp';
import {buildFileForm, requireSuccess, type ApiClient} from '../apiClient';
import type {DevServer} from '../startDevServer';

/** Item fields, with picture naming a file in pictures/ and color filling its currentColor. */
type DemoItem = Partial<Item> & {picture: string; color?: string};

/** A dayOffset counts from today; a negative one is in the past. */
export interface DemoGroup extends Group {
  admin: ApiClient;
  getDate(dayOffset: number): string;
  /** Posts body to a path under /groups/:id/ as the admin. */
  createResource(path: string, body?: object): Promise<{id: string}>;
  addMember(user: ApiClient): Promise<void>;
  addItem(item: DemoItem, folder?: {id: string}): Promise<Item>;
  /** Without returnOffset the item stays out. */
  addLoan(
    borrower: ApiClient,
    item: Item,
    offsets: [startOffset: number, endOffset: number, returnOffset?: number],
  ): Promise<Reservation>;
}

export function setDayOffset({clock}: DevServer, dayOffset: number): void {
  clock.setTime(new Date(Date.now() + dayOffset * DAY_MS));
}

async function uploadPicture(
  admin: ApiClient,
  picture: string,
  color: string,
): Promise<string> {
  const svg = await readFile(
    join(import.meta.dirname, 'pictures', `${picture}.svg`),
    'utf8',
  );
  const png = await sharp(Buffer.from(svg.replace('currentColor', color)))
    .png()
    .toBuffer();
  const {url} = await requireSuccess(
    admin.post(
      '/uploads',
      buildFileForm(`${picture}.png`, png, {purpose: 'item'}),
    ),
  );
  return url;
}

export async function createDemoGroup(
  server: DevServer,
  admin: ApiClient,
  name: string,
): Promise<DemoGroup> {
  const timeZone = 'Europe/Berlin';
  const group = await requireSuccess(
    admin.post<Group>('/groups', {name, timeZone, currency: 'EUR'}),
  );
  const getDate: DemoGroup['getDate'] = dayOffset =>
    addDays(getLocalDate(Date.now(), timeZone), dayOffset);
  const createResource: DemoGroup['createResource'] = (path, body) =>
    requireSuccess(admin.post(`/groups/${group.id}/${path}`, body));

  return {
    ...group,
    admin,
    getDate,
    createResource,
    addMember: async user =>
      requireSuccess(
        user.post('/groups/join', await createResource('invitations')),
      ),
    addItem: async ({picture, color = 'black', ...fields}, folder) =>
      requireSuccess(
        admin.post('/items', {
          groupIds: [group.id],
          folderId: folder?.id,
          photoUrl: await uploadPicture(admin, picture, color),
          ...fields,
        }),
      ),
    async addLoan(borrower, item, [startOffset, endOffset, returnOffset]) {
      setDayOffset(server, startOffset);
      const loan = await requireSuccess(
        borrower.post<Reservation>('/reservations/borrow-now', {
          itemId: item.id,
          groupId: group.id,
          endDate: getDate(endOffset),
        }),
      );
      if (returnOffset !== undefined) {
        setDayOffset(server, returnOffset);
        await requireSuccess(admin.post(`/reservations/${loan.id}/return`));
      }
      return loan;
    },
  };
}
