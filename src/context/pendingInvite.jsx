import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {parseInviteLink} from '../../functions/shared/invites.js';
import {usePlatform} from './platform.js';

const PENDING_INVITE_STORAGE_KEY = 'device/pendingInviteCode';

const PendingInviteContext = createContext(null);

/** Holds the code of an opened invite link until a user is signed in, also if the app restarts in between. */
export function PendingInviteProvider({children}) {
  const {links, storage} = usePlatform();
  const [code, setCode] = useState(null);

  useEffect(() => {
    async function handleUrl(url) {
      const linkCode = url && parseInviteLink(url);
      if (linkCode) {
        await storage
          .setItem(PENDING_INVITE_STORAGE_KEY, linkCode)
          .finally(() => setCode(linkCode));
      }
    }
    async function loadInitialCode() {
      const storedCode = await storage.getItem(PENDING_INVITE_STORAGE_KEY);
      setCode(current => current ?? storedCode);
      await handleUrl(await links.getInitialUrl());
    }

    loadInitialCode();
    return links.subscribe(handleUrl);
  }, [links, storage]);

  const value = useMemo(
    () => ({
      code,
      clearCode() {
        setCode(null);
        return storage.removeItem(PENDING_INVITE_STORAGE_KEY);
      },
    }),
    [code, storage],
  );

  return <PendingInviteContext value={value}>{children}</PendingInviteContext>;
}

export function usePendingInvite() {
  return useContext(PendingInviteContext);
}
