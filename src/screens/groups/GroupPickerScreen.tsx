export default function GroupPickerScreen(): null {
  return null;
}
