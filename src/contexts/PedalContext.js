import { createContext, useCallback, useContext, useState } from 'react';

import { useAdapters } from './AdaptersContext';

const PedalContext = createContext(null);

/**
 * Owns the one native key listener, and sends its keys to the latest subscriber. The listener holds
 * the keyboard focus, so it runs only while there is a subscriber, and restarts for each new one.
 */
export function PedalProvider({ children }) {
  const { KeyListener } = useAdapters().keyEvents;
  const [subscribers, setSubscribers] = useState([]);
  const subscriber = subscribers.at(-1);

  const subscribe = useCallback((newSubscriber) => {
    setSubscribers((previous) => [...previous, newSubscriber]);
    return () => setSubscribers((previous) => previous.filter((other) => other !== newSubscriber));
  }, []);

  return (
    <PedalContext value={subscribe}>
      {children}
      {subscriber && <KeyListener key={subscriber.id} onKey={subscriber.onKey} />}
    </PedalContext>
  );
}

/** Returns `subscribe({ id, onKey })`, which returns the function that unsubscribes. */
export function usePedalSubscription() {
  return useContext(PedalContext);
}
