import type { ReactNode } from 'react';

export interface OverlayProps {
  'aria-label': string;
  'aria-hidden'?: boolean;
  /** It may hold text fields. */
  takesText?: boolean;
  /** Android's Back, the Escape key, or VoiceOver's scrub. */
  onRequestClose: () => void;
  children: ReactNode;
}
