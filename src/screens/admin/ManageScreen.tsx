export default function ManageScreen(): null {
  return null;
}
