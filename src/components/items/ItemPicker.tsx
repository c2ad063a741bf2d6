interface ItemPickerProps {
  groupId: string;
  selectedIds: string[];
  onSelect: (item: {id: string; name: string}) => void;
}

export function ItemPicker(_props: ItemPickerProps): null {
  return null;
}
