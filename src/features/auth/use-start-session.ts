import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/application/services';
import { startSession } from '@/application/session/session';
import type { Session } from '@/models';

export function useStartSession(): (session: Session) => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return (session) => startSession(services, queryClient, session);
}
