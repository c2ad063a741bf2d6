import type {Locale} from '@lendcrate/domain';

const en = {
  labelsTitle: 'QR labels',
  labelInstruction: 'Scan to borrow or return',
  cardsTitle: 'Membership cards',
  cardHeading: 'Membership card',
  cardInstruction: 'Scan to sign in to Lendcrate. Keep this card to yourself.',
  cardSheetFooter: 'Print at actual size (100%) and cut along the marks.',
};

export const SHEET_TEXT: Record<Locale, typeof en> = {
  en,
  ja: {
    labelsTitle: 'QRラベル',
    labelInstruction: 'スキャンして貸出・返却',
    cardsTitle: '会員カード',
    cardHeading: '会員カード',
    cardInstruction:
      'スキャンしてLendcrateにログイン。他の人には渡さないでください。',
    cardSheetFooter:
      '実際のサイズ（100%）で印刷し、目印に沿って切り取ってください。',
  },
};
