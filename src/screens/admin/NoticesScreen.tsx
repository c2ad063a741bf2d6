export default function NoticesScreen(): null {
  return null;
}
