import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { parseLink, type Link } from '@domain/links/links';

import { useServices } from '@/providers/services';

interface PendingLink {
  link: Link | null;
  clearLink(): void;
}

const PendingLinkContext = createContext<PendingLink | null>(null);

/**
 * Holds the last link from a widget, a shortcut, a reminder or another app until the navigator
 * opens it. It outlives the navigator, so a navigator that remounts does not repeat the launch URL.
 */
export function LinkProvider({ children }: { children: ReactNode }): ReactElement {
  const { links, reminders } = useServices();
  const [link, setLink] = useState<Link | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const parsedLink = url && parseLink(url);
      if (parsedLink) setLink(parsedLink);
    }
    // Without its launch URL the app opens on Today.
    for (const source of [links, reminders])
      source.getLaunchUrl().then(receiveUrl, () => undefined);
    const subscriptions = [
      links.subscribeToUrls(receiveUrl),
      reminders.subscribeToTaps(receiveUrl),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [links, reminders]);

  return (
    <PendingLinkContext value={{ link, clearLink: () => setLink(null) }}>
      {children}
    </PendingLinkContext>
  );
}

export function usePendingLink(): PendingLink {
  const pendingLink = useContext(PendingLinkContext);
  if (!pendingLink) throw new Error('usePendingLink was called outside LinkProvider.');
  return pendingLink;
}
