import {describe, expect, it} from 'vitest';
import {buildFileForm} from '../../../../dev/apiClient';
import {
  buildNumberedCsv,
  readSample,
} from '../../../../test/fixtures/imports/samples';
import {buildWorkbook} from '../../../../test/fixtures/imports/workbooks';
import {useTestServer} from '../../../../test/support/useTestServer';

describe('POST /groups/:id/cards/import', () => {
  const server = useTestServer();

  function importCards(group, content, {dryRun = false, ...fields} = {}) {
    return group.admin.post(
      `/groups/${group.id}/cards/import?dryRun=${dryRun}`,
      buildFileForm('cards.csv', content, fields),
    );
  }

  async function countMembers(group) {
    return (await group.admin.get('/groups')).body.data[0].memberCount;
  }

  it('issues 24 cards from cards.csv and reports the member limit for 6 rows', async () => {
    const group = await server.createGroup();
    const expectedResult = {
      createdCount: 24,
      rowErrors: [26, 27, 28, 29, 30, 31].map(rowNumber => ({
        rowNumber,
        message: 'Member limit reached',
      })),
    };
    expect(
      (await importCards(group, readSample('cards.csv'), {dryRun: true})).body,
    ).toMatchObject({...expectedResult, cards: []});
    expect(await countMembers(group)).toBe(1);

    const {body} = await importCards(group, readSample('cards.csv'));
    expect(body).toMatchObject(expectedResult);
    expect(await countMembers(group)).toBe(25);
    const {cardLabel, cardToken} = body.cards[23];
    expect(cardLabel).toBe('Pupil 24');
    expect(
      (await server.anonymous.post('/auth/card', {cardToken})).status,
    ).toBe(200);
    expect((await importCards(group, 'name\nLate pupil')).body).toMatchObject({
      createdCount: 0,
      cards: [],
    });
  });

  it.each([
    [
      'First name,Last name,Class\nJack,Ng,4B\nJack,,4B',
      {},
      ['Jack Ng', 'Jack'],
    ],
    ['Class 4B\nSURNAME;Forename\nNg;Jack', {}, ['Jack Ng']],
    ['姓,名\n佐藤,花子\n〃,太郎', {}, ['佐藤 花子', '佐藤 太郎']],
    ['First name,Last name,Display name\nJack,Ng,JN', {}, ['JN']],
    ['First name,Last name\nJack,#N/A\nMia,Ng', {}, ['Mia Ng']],
    ['First name,Last name\nJack,Ng', {'First name': 'cardLabel'}, ['Jack']],
  ])(
    'reads %j with columnMapping %j as %j',
    async (content, columnMapping, expectedLabels) => {
      const {body} = await importCards(await server.createGroup(), content, {
        columnMapping: JSON.stringify(columnMapping),
      });
      expect(body.cards.map(card => card.cardLabel)).toEqual(expectedLabels);
    },
  );

  it('keeps the member limit under concurrent imports', async () => {
    const group = await server.createGroup();
    const responses = await Promise.all(
      [1, 2].map(() => importCards(group, buildNumberedCsv('name', 20))),
    );
    expect(new Set(responses.map(({body}) => body.createdCount))).toEqual(
      new Set([20, 4]),
    );
    expect(await countMembers(group)).toBe(25);
  });

  it('accepts 99 rows and asks to split 100', async () => {
    const group = await server.createGroup();
    expect(
      await importCards(group, buildNumberedCsv('name', 100)),
    ).toMatchObject({
      status: 413,
      body: {
        error: {
          code: 'too_many_card_rows',
          message: expect.stringContaining('split'),
        },
      },
    });
    expect(
      (await importCards(group, buildNumberedCsv('name', 99))).body
        .createdCount,
    ).toBe(24);
  });

  it('reads a workbook and skips blank and overlong labels', async () => {
    const workbook = buildWorkbook({
      名簿: [['番号', '氏名'], [1, '山田 花子'], [2], [3, 'x'.repeat(81)]],
    });
    expect(
      (await importCards(await server.createGroup(), workbook)).body,
    ).toMatchObject({
      cards: [{cardLabel: '山田 花子'}],
      rowErrors: [
        {rowNumber: 3, code: 'required'},
        {rowNumber: 4, code: 'too_long'},
      ],
    });
  });

  it('never takes the first name of a list for its header', async () => {
    const group = await server.createGroup();
    expect((await importCards(group, 'Ada\nGrace')).body.error.code).toBe(
      'missing_name_column',
    );
    const {body} = await importCards(group, 'Ada\nGrace', {
      hasHeader: 'false',
      columnMapping: '{"(A)":"cardLabel"}',
    });
    expect(body.cards).toMatchObject([
      {cardLabel: 'Ada'},
      {cardLabel: 'Grace'},
    ]);
  });
});
