import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { SessionContext } from '@/hooks/useSession';
import { useAuthStore } from '@/store/auth';

/** Each session gets its own query cache, so that an account never sees another's responses. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useAuthStore((state) => state.session);
  return (
    <SessionContext key={session?.token} value={session}>
      <QueryCacheProvider>{children}</QueryCacheProvider>
    </SessionContext>
  );
}

function QueryCacheProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
