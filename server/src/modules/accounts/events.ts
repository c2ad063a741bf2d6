export interface AccountEvents {
  /** Published with the user row locked, before the memberships end. */
  accountDeleting: {userId: string};
}
