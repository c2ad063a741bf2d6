interface PaymentStatusProps {
  reservationId: string;
}

export function PaymentStatus(_props: PaymentStatusProps): null {
  return null;
}
