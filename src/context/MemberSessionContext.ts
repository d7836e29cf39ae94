import { createContext } from 'react';
import type { MemberSession } from '../services/session/sessionStore';

/** Screens read the session from here, so none renders between a sign-out and its own removal. */
export const MemberSessionContext = createContext<MemberSession | null>(null);
