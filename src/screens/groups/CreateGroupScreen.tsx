export default function CreateGroupScreen(): null {
  return null;
}
