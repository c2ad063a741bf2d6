/** Returns what operation throws, or undefined. */
export function captureError(operation) {
  try {
    operation();
  } catch (error) {
    return error;
  }
}

/** Returns `201`, or `409 not_available` for an error. */
export function formatOutcome({status, body}) {
  return body.error ? `${status} ${body.error.code}` : String(status);
}

/** Subscribes to eventName for the rest of the test file, and returns the array that receives the events. */
export function recordEvents(server, eventName) {
  const events = [];
  server.context.modules = [
    ...server.context.modules,
    {
      eventHandlers: {[eventName]: async (_, event) => events.push(event)},
    },
  ];
  return events;
}
