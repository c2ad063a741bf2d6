export default function GroupLoansScreen(): null {
  return null;
}
