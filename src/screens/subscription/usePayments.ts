import { useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/AppContext';
import { needsPolling, type Payment } from './payments';

const PAYMENTS_KEY = ['payments'];
const POLL_INTERVAL_MS = 3000;

/** Returns a function that updates a payment in the cached list, or adds it. */
export function useCachePayment(): (payment: Payment) => void {
  const queryClient = useQueryClient();
  return (payment) =>
    queryClient.setQueryData<Payment[]>(PAYMENTS_KEY, (payments) =>
      payments?.some(({ id }) => id === payment.id)
        ? payments.map((cached) => (cached.id === payment.id ? payment : cached))
        : payments && [payment, ...payments],
    );
}

/**
 * Loads the station's payments, and polls those that can still change. The server holds the list,
 * so polling resumes after a restart of the app.
 */
export function usePayments(): { query: UseQueryResult<Payment[]>; hasPollFailed: boolean } {
  const { api } = useServices();
  const cachePayment = useCachePayment();
  const query = useQuery({
    queryKey: PAYMENTS_KEY,
    queryFn: () => api.request((client) => client.GET('/payments')),
  });

  async function pollPayment(id: string): Promise<Payment> {
    const payment = await api.request((client) =>
      client.GET('/payments/{id}', { params: { path: { id } } }),
    );
    cachePayment(payment);
    return payment;
  }

  const polls = useQueries({
    queries: (query.data ?? []).filter(needsPolling).map(({ id }) => ({
      queryKey: [...PAYMENTS_KEY, id],
      queryFn: () => pollPayment(id),
      refetchInterval: POLL_INTERVAL_MS,
    })),
  });
  // `isError` would flicker: a query that has never succeeded clears it during each refetch.
  return { query, hasPollFailed: polls.some((poll) => poll.errorUpdatedAt > poll.dataUpdatedAt) };
}
