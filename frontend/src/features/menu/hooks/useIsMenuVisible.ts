import { useDrawerStatus } from 'expo-router/drawer';
import { useEffect, useState } from 'react';

const CLOSE_ANIMATION_MS = 300;

/** True while the drawer is open or sliding out. */
export function useIsMenuVisible(): boolean {
  const isOpen = useDrawerStatus() === 'open';
  const [wasRecentlyOpen, setWasRecentlyOpen] = useState(isOpen);

  useEffect(() => {
    const timer = setTimeout(
      () => setWasRecentlyOpen(isOpen),
      isOpen ? 0 : CLOSE_ANIMATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isOpen]);

  return isOpen || wasRecentlyOpen;
}
