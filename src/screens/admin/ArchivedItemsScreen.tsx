export default function ArchivedItemsScreen(): null {
  return null;
}
