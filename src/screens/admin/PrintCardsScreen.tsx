export default function PrintCardsScreen(): null {
  return null;
}
