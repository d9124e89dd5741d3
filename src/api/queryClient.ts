import {
  MutationObserver,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query'

/**
 * Requests are neither retried nor paused here. The sync scheduler repeats a
 * whole cycle instead, because a push must follow a fresh pull.
 */
export function createQueryClient(): QueryClient {
  const options = { retry: false, networkMode: 'always', gcTime: 0 } as const
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
  })
}

/** Does not cache the result: SQLite holds the synced data. */
export async function runQuery<Result>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  queryFn: () => Promise<Result>
): Promise<Result> {
  try {
    return await queryClient.fetchQuery({ queryKey, queryFn })
  } finally {
    queryClient.removeQueries({ queryKey })
  }
}

export async function runMutation<Result>(
  queryClient: QueryClient,
  mutationFn: () => Promise<Result>
): Promise<Result> {
  const observer = new MutationObserver(queryClient, { mutationFn })
  try {
    return await observer.mutate()
  } finally {
    observer.reset()
  }
}
