/** Remote push delivery, supplied by the operator. */
export interface PushGateway {
  register(token: string, userId: string): Promise<void>;
  send(
    userId: string,
    kind: string,
    payload: Record<string, unknown>,
  ): Promise<void>;
}
