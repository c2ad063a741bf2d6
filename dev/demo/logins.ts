import {buildCardUrl, formatCode} from '@lendcrate/domain';
import {and, inArray, not} from 'drizzle-orm';
import type {ServiceContext} from '../../server/src/core/context';
import {memberships} from '../../server/src/modules/groups/tables';

export const demoAccounts = {
  admin: {
    email: 'admin@lendcrate.test',
    displayName: 'Kit manager',
    description: 'Admin of the film club and the classroom',
  },
  member: {
    email: 'member@lendcrate.test',
    displayName: 'Camera operator',
    description: 'Member of the film club',
  },
  recordist: {
    email: 'sound@lendcrate.test',
    displayName: 'Sound recordist',
    description: 'Member of the film club, with an overdue loan',
  },
};

export const demoCardLabels = ['Desk 1', 'Desk 2', 'Desk 3', 'Desk 4'];

export interface DemoLogin {
  name: string;
  description: string;
  /** An email address or a card's printed code. */
  credential: string;
  url?: string;
}

export async function listDemoLogins({
  db,
  config,
  secrets,
}: ServiceContext): Promise<DemoLogin[]> {
  const cards = await db
    .select()
    .from(memberships)
    .where(
      and(
        inArray(memberships.cardLabel, demoCardLabels),
        not(memberships.revoked),
      ),
    )
    .orderBy(memberships.createdAt);
  return [
    ...Object.values(demoAccounts).map(({email, displayName, description}) => ({
      name: displayName,
      description,
      credential: email,
    })),
    ...cards.map(card => {
      const token = secrets.decryptText(card.encryptedCardToken!);
      return {
        name: card.cardLabel!,
        description: 'Classroom card',
        credential: formatCode(token),
        url: buildCardUrl(config.publicUrl, token),
      };
    }),
  ];
}
