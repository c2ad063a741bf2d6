export default function CardSignInScreen(): null {
  return null;
}
