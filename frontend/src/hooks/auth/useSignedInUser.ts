import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { SignedInUser } from '../../services/authentication';
import { setStorageOwner } from '../../services/userStorage';
import { hideToast } from '../../store/toastStore';

/** Returns undefined while the stored session is read, and null for a signed-out visitor. */
export function useSignedInUser(): SignedInUser | null | undefined {
  const { authentication } = useServices();
  const [user, setUser] = useState<SignedInUser | null>();
  useEffect(
    () =>
      authentication.subscribeToUser((nextUser) => {
        void setStorageOwner(nextUser?.uid);
        hideToast();
        setUser(nextUser);
      }),
    [authentication],
  );
  return user;
}
