import { createEvents } from './events';

export function createTestSession() {
  const events = createEvents();
  const session = {
    /** What the lock screen shows. */
    card: null,
    isClaimed: false,
    isRefusing: false,
    claim: async () => (session.isClaimed = !session.isRefusing),
    show: async (card) => void (session.card = card),
    release: async () => void Object.assign(session, { card: null, isClaimed: false }),
    onEvent: events.on('event'),
    emit: (event) => events.emit('event', event),
    kill() {
      events.clear();
      session.release();
    },
  };
  return session;
}
