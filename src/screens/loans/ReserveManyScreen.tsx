export default function ReserveManyScreen(): null {
  return null;
}
