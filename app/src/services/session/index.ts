export { session } from './current';
export { useCan, usePerson, useSession } from './hooks';
export type { SessionState } from './session';
