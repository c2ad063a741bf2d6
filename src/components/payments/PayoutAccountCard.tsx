interface PayoutAccountCardProps {
  groupId: string;
}

export function PayoutAccountCard(_props: PayoutAccountCardProps): null {
  return null;
}
