export default function ExtendScreen(): null {
  return null;
}
