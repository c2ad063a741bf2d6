import type {ReactElement} from 'react';

interface ItemListProps {
  groupId: string;
  header?: ReactElement;
}

export function ItemList(_props: ItemListProps): null {
  return null;
}
