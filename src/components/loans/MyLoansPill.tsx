export function MyLoansPill(): null {
  return null;
}
