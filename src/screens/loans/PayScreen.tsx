export default function PayScreen(): null {
  return null;
}
