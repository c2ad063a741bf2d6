interface ItemLoanActionsProps {
  itemId: string;
  groupId?: string;
  qrCode?: string;
}

export function ItemLoanActions(_props: ItemLoanActionsProps): null {
  return null;
}
