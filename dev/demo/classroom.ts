import type {Item} from '@lendcrate/domain';
import type {DevServer} from '../startDevServer';
import {createSessionClient} from '../userClients';
import type {DemoGroup} from './demoGroup';
import {demoCardLabels} from './logins';

const books = [
  {
    name: 'Treasure Island',
    author: 'Robert Louis Stevenson',
    hashtags: ['adventure'],
    color: '#00695c',
    stock: 3,
  },
  {
    name: 'The Secret Garden',
    author: 'Frances Hodgson Burnett',
    hashtags: ['friendship'],
    color: '#558b2f',
  },
  {
    name: 'The Wind in the Willows',
    author: 'Kenneth Grahame',
    hashtags: ['animals', 'friendship'],
    color: '#6d4c41',
    stock: 2,
  },
  {
    name: 'Black Beauty',
    author: 'Anna Sewell',
    hashtags: ['animals'],
    color: '#37474f',
  },
  {
    name: 'Anne of Green Gables',
    author: 'L. M. Montgomery',
    hashtags: ['friendship'],
    color: '#d84315',
  },
  {
    name: 'Around the World in Eighty Days',
    author: 'Jules Verne',
    hashtags: ['adventure'],
    color: '#1565c0',
    stock: 2,
  },
  {
    name: 'Alice’s Adventures in Wonderland',
    author: 'Lewis Carroll',
    hashtags: ['adventure', 'fantasy'],
    color: '#6a1b9a',
  },
];

export async function seedClassroom(
  {runtime, url}: DevServer,
  classroom: DemoGroup,
): Promise<void> {
  const folder = await classroom.createResource('folders', {name: 'Stories'});
  const items: Item[] = [];
  for (const book of books) {
    items.push(
      await classroom.addItem({...book, picture: 'book', maxDays: 21}, folder),
    );
  }
  for (const [index, cardLabel] of demoCardLabels.entries()) {
    const {id} = await classroom.createResource('cards', {cardLabel});
    if (index > 0) {
      const card = await createSessionClient(runtime.context, url, {
        actorId: id,
        isCard: true,
      });
      await classroom.addLoan(card, items[index]!, [index - 6, index + 6]);
    }
  }
  await classroom.createResource('notices', {
    title: 'Library time is on Friday',
    body: 'Scan your card, then scan your book.',
    pinned: true,
  });
}
