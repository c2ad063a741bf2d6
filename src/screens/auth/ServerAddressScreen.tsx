export default function ServerAddressScreen(): null {
  return null;
}
