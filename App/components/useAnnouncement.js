import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

/** Announces `message` through the screen reader whenever it changes to a non-empty value. */
export function useAnnouncement(message) {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
