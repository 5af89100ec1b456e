import { useQuery, useQueryClient } from '@tanstack/react-query';
import { peopleApi } from '../../../services/api/people.api';

export const signInsKey = 'signIns';

/** Finds a person's invitation, if they have yet to choose a password. With no signal it finds none. */
export function useInvitations() {
  const { data } = useQuery({
    queryKey: [signInsKey, 'invitations'],
    queryFn: ({ signal }) => peopleApi.invitations(signal),
  });
  return (userId: string) =>
    data?.invitations.find(invitation => invitation.userId === userId);
}

/** Fetches invitations and devices again, after something that changes who can get in. */
export function useRefreshSignIns() {
  const client = useQueryClient();
  return () => {
    void client.invalidateQueries({ queryKey: [signInsKey] });
  };
}
