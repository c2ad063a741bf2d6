export default function SupportScreen(): null {
  return null;
}
