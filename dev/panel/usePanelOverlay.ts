import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';

import { IS_BROWSER } from '../devServices';

const PANEL_HASH = '#panel';

/** At phone width the panel has no on-screen handle: the URL hash or the dev menu opens it. */
export function usePanelOverlay(): { isOverlayOpen: boolean; closeOverlay(): void } {
  const [isOverlayOpen, setIsOverlayOpen] = useState(
    IS_BROWSER && window.location.hash === PANEL_HASH,
  );

  useEffect(() => {
    if (!IS_BROWSER) {
      void registerDevMenuItems([
        { name: 'Control panel', callback: () => setIsOverlayOpen(true) },
      ]);
      return undefined;
    }
    const syncWithHash = (): void => setIsOverlayOpen(window.location.hash === PANEL_HASH);
    window.addEventListener('hashchange', syncWithHash);
    return () => window.removeEventListener('hashchange', syncWithHash);
  }, []);

  function closeOverlay(): void {
    if (IS_BROWSER) window.location.hash = '';
    setIsOverlayOpen(false);
  }

  return { isOverlayOpen, closeOverlay };
}
