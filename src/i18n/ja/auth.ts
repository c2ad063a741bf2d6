import type {auth as en} from '../en/auth';

export const auth: typeof en = {
  titles: {SignIn: 'ログイン', ServerAddress: 'サーバーのアドレス'},
  tagline: 'グループの備品や本を、かんたんに貸し借り。',
  reasons: {
    JoinGroup: '招待を受けるには、ログインまたは新規登録してください。',
    ItemCode:
      'このアイテムを開くには、ログイン、新規登録、またはカードのスキャンをしてください。',
    cardRefused:
      '使えないカードのため、ログアウトしました。もう一度スキャンするか、管理者に再発行を頼んでください。',
    revoked: 'ログアウトしました。もう一度ログインしてください。',
  },
  mode: 'ログインまたは新規登録',
  signUp: '新規登録',
  name: '名前',
  nameHint: 'グループのメンバーに表示されます。',
  email: 'メールアドレス',
  emailHint: '確認コードを送ります。パスワードは不要です。',
  sendCode: 'コードを送信',
  scanCard: '会員カードをスキャン',
  code: {
    title: 'メールを確認してください',
    sent: '{{email}} にコードを送りました。',
    sentIfKnown:
      '{{email}} が登録済みであれば、コードが届きます。はじめての方は、戻って「新規登録」を選んでください。',
    label: '6桁のコード',
    hint: '10分間有効です。迷惑メールもご確認ください。',
    resend: 'コードを再送信',
    resent: '新しいコードを送りました',
  },
  server: {
    title: 'グループのサーバーに接続',
    explanation:
      'ブラウザでLendcrateを開くときのアドレスを入力するか、招待リンクを貼り付けてください。',
    signOutWarning: 'アドレスを変更するとログアウトします。',
    connect: '接続',
  },
  errors: {
    invalid_code:
      'コードが正しくないか、期限が切れています。確認するか、再送信してください。',
  },
  fieldErrors: {
    invalid_code_format: 'メールに記載された6桁の数字を入力してください。',
    invalid_server_url: 'lend.example.org の形式で入力してください。',
    server_not_found:
      'Lendcrateのサーバーから応答がありません。アドレスと接続を確認してください。',
  },
};
