export default function InvitationsScreen(): null {
  return null;
}
