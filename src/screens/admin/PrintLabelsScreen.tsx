export default function PrintLabelsScreen(): null {
  return null;
}
