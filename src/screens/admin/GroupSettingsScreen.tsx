export default function GroupSettingsScreen(): null {
  return null;
}
