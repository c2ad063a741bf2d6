export default function MyLoansScreen(): null {
  return null;
}
