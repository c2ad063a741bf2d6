export default function ReservationScreen(): null {
  return null;
}
