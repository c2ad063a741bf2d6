interface ItemCalendarProps {
  itemId: string;
  groupId?: string;
  qrCode?: string;
}

export function ItemCalendar(_props: ItemCalendarProps): null {
  return null;
}
