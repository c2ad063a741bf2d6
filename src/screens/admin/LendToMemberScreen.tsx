export default function LendToMemberScreen(): null {
  return null;
}
