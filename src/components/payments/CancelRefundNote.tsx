interface CancelRefundNoteProps {
  reservationId: string;
}

export function CancelRefundNote(_props: CancelRefundNoteProps): null {
  return null;
}
