export default function ItemDetailScreen(): null {
  return null;
}
