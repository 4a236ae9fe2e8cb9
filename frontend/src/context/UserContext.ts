import { createContext } from 'react';
import type { SignedInUser } from '../services/authentication';

/** Null for a signed-out visitor. Screens behind the sign-in use `useSession` instead. */
export const UserContext = createContext<SignedInUser | null>(null);
