import { useEffect, useState } from 'react';

import { recoverUserData } from '@/db/repositories/userData';
import type { UserData } from '@/domain/user/userData';
import { useServices } from '@/services/context';

/** The user's records, read without the runtime or the cache. Null while loading or if unreadable. */
export function useRecoveredUserData(): UserData | null {
  const { openConnection } = useServices();
  const [userData, setUserData] = useState<UserData | null>(null);
  useEffect(() => {
    openConnection()
      .then(recoverUserData)
      .then(setUserData, () => setUserData(null));
  }, [openConnection]);
  return userData;
}
