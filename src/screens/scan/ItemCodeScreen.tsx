export default function ItemCodeScreen(): null {
  return null;
}
