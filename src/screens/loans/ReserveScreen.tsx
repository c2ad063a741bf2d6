export default function ReserveScreen(): null {
  return null;
}
