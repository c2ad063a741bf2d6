export interface MessageEvents {
  /** The author is context.actorId. */
  messagePosted: {
    messageId: string;
    reservationId: string;
  };
}
