import {readSample} from '../../fixtures/imports/samples';
import {getTimestamp} from '../../support/periods';
import {readDownload, uploadFile} from '../files';
import {expect, test} from '../fixtures';
import {expectToast, getButton, getTextbox, selectTab} from '../controls';
import {closeScreens, pressButtons} from './journeySteps';

const EMAIL = 'sato@office.example';

test.use({
  locale: 'ja-JP',
  timezoneId: 'Asia/Tokyo',
  viewport: {width: 1280, height: 800},
});

test('an office in Tokyo imports a Shift_JIS file, shares a projector, edits in bulk and reads its report in Japanese', async ({
  page,
  server,
}) => {
  const getItemRow = name =>
    page.getByRole('button', {name: new RegExp(`^${name}`)});

  async function createGroup(name) {
    await getButton(page, 'グループを作成').click();
    await getTextbox(page, 'グループ名').fill(name);
    await getButton(page, 'グループを作成').click();
    await expect(page.getByRole('tab', {name, selected: true})).toBeVisible();
  }

  await test.step('signs up and creates two groups', async () => {
    await page.goto('/');
    await page.getByRole('radio', {name: '新規登録'}).click();
    await getTextbox(page, '名前').fill('佐藤 美咲');
    await getTextbox(page, 'メールアドレス').fill(EMAIL);
    await getButton(page, 'コードを送信').click();
    await expect(getTextbox(page, '6桁のコード')).toBeVisible();
    expect((await server.listMails(EMAIL))[0].subject).toContain('コード');
    await getTextbox(page, '6桁のコード').fill(
      await server.readSignInCode(EMAIL),
    );
    await getButton(page, 'ログイン').click();
    await createGroup('営業部');
    await pressButtons(page, '営業部、グループを切り替える');
    await createGroup('総務部');
  });

  await test.step('imports the Shift_JIS file and finds a half-width name', async () => {
    await getButton(page, '表計算ファイルから取り込む').click();
    await uploadFile(
      getButton(page, 'ファイルを選ぶ'),
      '備品台帳.csv',
      readSample('office_shift_jis.csv'),
    );
    await expect(
      page.getByRole('group', {name: '文字コード'}).getByRole('button').first(),
    ).toHaveText('日本語（Shift_JIS）');
    await pressButtons(
      page,
      '日本語（Shift_JIS）',
      '3件をインポート',
      'アイテムを見る',
    );
    await getTextbox(page, 'アイテムを検索').fill('ルーター');
    await expect(getItemRow('プロジェクター')).toBeHidden();
    await expect(getItemRow('ﾓﾊﾞｲﾙﾙｰﾀｰ')).toContainText('3点中3点');
    await getButton(page, '検索をクリア').click();
  });

  await test.step('shares the projector, whose stock both groups then draw on', async () => {
    await getItemRow('プロジェクター').click();
    await getButton(page, '編集').click();
    await page.getByRole('checkbox', {name: '営業部'}).click();
    await getButton(page, '保存').click();
    await expect(
      page.getByRole('heading', {name: 'プロジェクター', level: 2}),
    ).toBeVisible();
    await closeScreens(page, 1, '戻る');

    await selectTab(page, '営業部');
    await expect(getItemRow('デジタルカメラ')).toBeHidden();
    await pressButtons(page, 'プロジェクター', '今すぐ借りる', '借りる');
    await expectToast(page, '「プロジェクター」を受け取りました');
    await closeScreens(page, 1, '戻る');
    await selectTab(page, '総務部');
    await expect(getItemRow('デジタルカメラ')).toBeVisible();
    await expect(getItemRow('プロジェクター')).toContainText('貸出不可');

    await server.setClock(getTimestamp(3, '01:00'));
    await pressButtons(page, '貸出・予約', '返却する');
    await expectToast(page, '「プロジェクター」を返却しました');
    await closeScreens(page, 1, '戻る');
  });

  await test.step('shortens every loan limit through an export', async () => {
    await pressButtons(page, '管理', 'インポート／エクスポート');
    const csv = await readDownload(getButton(page, 'CSVでエクスポート'));
    expect(csv).toContain('髙橋さん管理');
    await uploadFile(
      getButton(page, 'ファイルを選ぶ'),
      '備品台帳.csv',
      csv.replaceAll(',14,', ',5,'),
    );
    await expect(page.getByText('14 → 5')).toHaveCount(3);
    await pressButtons(page, '3件をインポート', 'アイテムを見る');

    await selectTab(page, '営業部');
    await expect(getItemRow('デジタルカメラ')).toBeHidden();
    await getItemRow('プロジェクター').click();
    await expect(page.getByText('5日間')).toBeVisible();
    await closeScreens(page, 1, '戻る');
  });

  await test.step('reads the owner group’s usage report', async () => {
    await selectTab(page, '総務部');
    await expect(getItemRow('デジタルカメラ')).toBeVisible();
    await pressButtons(page, '管理', '利用レポート');
    for (const [cardTitle, expectedText] of [
      ['よく借りられたアイテム', 'プロジェクター'],
      ['貸出実績なし', 'デジタルカメラ'],
      ['期限内の返却率', '100%'],
    ]) {
      await expect(page.getByRole('group', {name: cardTitle})).toContainText(
        expectedText,
      );
    }
    expect(
      await readDownload(
        page.getByRole('button', {name: '貸出履歴をダウンロード'}),
      ),
    ).toContain('プロジェクター,佐藤 美咲');
  });
});
