import type { Handshake } from '@/shared/api';
import { useAssignment } from '@/shared/queries';

/** True once the member's assignment from this handshake has left `pending_optin`. */
export function useIsSetUp({ assignmentId }: Handshake): boolean {
  const assignment = useAssignment(assignmentId).data;
  return assignment !== undefined && assignment.state !== 'pending_optin';
}
