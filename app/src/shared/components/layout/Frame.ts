import { createContext, type ReactNode } from 'react';

interface FrameValue {
  /** False on a tab, and in the right half of a split view. */
  hasBack: boolean;
  /** A tab bar under the screen already clears the home bar. */
  aboveTabBar: boolean;
  /** A top bar over the screen already clears the status bar. */
  belowTopBar: boolean;
  /** False while another screen covers this one. */
  focused: boolean;
  /** The app's sync and signal indicator. */
  indicator?: ReactNode;
  /** What cannot wait, above the header. */
  banner?: ReactNode;
}

/** Where a screen stands in the app, which the screen need not know itself. */
export const Frame = createContext<FrameValue>({
  hasBack: false,
  aboveTabBar: false,
  belowTopBar: false,
  focused: true,
});
