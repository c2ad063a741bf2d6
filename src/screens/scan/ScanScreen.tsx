export default function ScanScreen(): null {
  return null;
}
