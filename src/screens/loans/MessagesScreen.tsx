export default function MessagesScreen(): null {
  return null;
}
