import type { Person } from '@pilotlight/domain';
import { createContext } from 'react';

/** The person for whom the navigators were built, or null when signed out. */
export const Visitor = createContext<Person | null>(null);
