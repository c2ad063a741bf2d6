import type {Logger} from 'pino';
import type {Database} from '../database/connection';
import type {Clock} from '../gateways/Clock';
import type {Mailer} from '../gateways/Mailer';
import type {PaymentGateway} from '../gateways/PaymentGateway';
import type {PushGateway} from '../gateways/PushGateway';
import type {Config} from './config';
import type {ServerModule} from './serverModule';
import type {Secrets} from './secrets';

/** The dependencies that an entry point hands in. */
export interface Gateways {
  clock: Clock;
  mailer: Mailer;
  paymentGateway: PaymentGateway | null;
  pushGateway: PushGateway | null;
}

/** The first parameter of every service function. */
export interface ServiceContext extends Gateways {
  /** The pool, or one connection inside runTransaction. */
  db: Database;
  config: Config;
  secrets: Secrets;
  logger: Logger;
  modules: readonly ServerModule[];
  /** The user or card membership that is acting; null in jobs and on public routes. */
  actorId: string | null;
}
