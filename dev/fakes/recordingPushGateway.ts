import type {PushGateway} from '../../server/src/gateways/PushGateway';

export interface RecordedPush {
  userId: string;
  kind: string;
  payload: Record<string, unknown>;
}

export interface RecordingPushGateway extends PushGateway {
  pushes: RecordedPush[];
  userIdsByToken: Map<string, string>;
}

export function createRecordingPushGateway(): RecordingPushGateway {
  const pushes: RecordedPush[] = [];
  const userIdsByToken = new Map<string, string>();
  return {
    pushes,
    userIdsByToken,
    async register(token, userId) {
      userIdsByToken.set(token, userId);
    },
    async send(userId, kind, payload) {
      pushes.push({userId, kind, payload});
    },
  };
}
