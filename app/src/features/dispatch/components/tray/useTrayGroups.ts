import type { Concern, TrayGroup } from '@pilotlight/domain';
import { useState } from 'react';

export interface TrayProps {
  groups: TrayGroup[];
  today: string;
}

const noneUnassigned: TrayGroup = { concern: 'unassigned', jobs: [] };

/** Unassigned is always listed. The most pressing group is open until the person picks another. */
export function useTrayGroups(groups: TrayGroup[]) {
  const [chosen, choose] = useState<Concern>();
  const [mostPressing = noneUnassigned] = groups;
  const listed =
    groups[0]?.concern === 'unassigned' ? groups : [noneUnassigned, ...groups];
  return {
    listed,
    open: listed.find(group => group.concern === chosen) ?? mostPressing,
    choose,
  };
}
