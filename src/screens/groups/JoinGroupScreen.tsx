export default function JoinGroupScreen(): null {
  return null;
}
