export default function UnsubscribeScreen(): null {
  return null;
}
