interface ItemFeedbackProps {
  itemId: string;
  groupId: string;
}

export function ItemFeedback(_props: ItemFeedbackProps): null {
  return null;
}
