export default function ScanReturnsScreen(): null {
  return null;
}
