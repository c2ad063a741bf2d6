import type {Events} from '../modules/events';
import type {ServiceContext} from './context';

export type EventHandlers = {
  [Name in keyof Events]?: (
    context: ServiceContext,
    event: Events[Name],
  ) => Promise<void>;
};

/**
 * Runs every module's handler in module order, inside the publisher's
 * transaction. A handler refuses the change by throwing.
 */
export async function publishEvent<Name extends keyof Events>(
  context: ServiceContext,
  name: Name,
  event: Events[Name],
): Promise<void> {
  for (const {eventHandlers} of context.modules) {
    const handleEvent: EventHandlers[Name] = eventHandlers?.[name];
    if (handleEvent) {
      await handleEvent(context, event);
    }
  }
}
