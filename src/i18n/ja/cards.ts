import type {cards as en} from '../en/cards';

export const cards: typeof en = {
  titles: {
    JoinGroup: 'グループに参加',
    Members: 'メンバーとカード',
    Invitations: '招待',
    PrintLabels: 'ラベルを印刷',
    PrintCards: 'カードを印刷',
  },
  errors: {},
  fieldErrors: {},
};
