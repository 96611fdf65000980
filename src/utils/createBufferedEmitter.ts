/** An emitter that keeps its latest event while it has no handler, and delivers it to the next. */
export function createBufferedEmitter<Event>() {
  const handlers = new Set<(event: Event) => void>();
  let bufferedEvents: Event[] = [];

  function emit(event: Event): void {
    bufferedEvents = handlers.size === 0 ? [event] : [];
    handlers.forEach(handler => handler(event));
  }

  function subscribe(handler: (event: Event) => void): () => void {
    handlers.add(handler);
    bufferedEvents.forEach(emit);
    return () => {
      handlers.delete(handler);
    };
  }

  return {emit, subscribe};
}
