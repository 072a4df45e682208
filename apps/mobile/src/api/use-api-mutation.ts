import { ApiError } from '@streetball/core/contract/api-error';
import type { ErrorCode } from '@streetball/core/contract/error-codes';
import type { RouteInput, RouteName, RouteOutput } from '@streetball/core/contract/routes';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '../ui/toast';
import { NetworkError, useApiClient } from './client';

interface ApiMutationOptions<Name extends RouteName> {
  onSuccess?: (output: RouteOutput<Name>, input: RouteInput<Name>) => void | Promise<void>;
  /** A refusal with one of these codes goes to its handler. Every other failure shows a toast. */
  onRefusal?: Partial<Record<ErrorCode, (error: ApiError) => void>>;
}

/** Any answer marks every query as stale, and the mutation stays pending until the visible ones have refetched. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  { onSuccess, onRefusal }: ApiMutationOptions<Name> = {},
): UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation<RouteOutput<Name>, Error, RouteInput<Name>>({
    mutationFn: (input) => api.call(name, input),
    async onSuccess(output, input) {
      await onSuccess?.(output, input);
      await queryClient.invalidateQueries();
    },
    onError(error) {
      if (!(error instanceof NetworkError)) void queryClient.invalidateQueries();
      const handleRefusal = error instanceof ApiError ? onRefusal?.[error.code] : undefined;
      if (handleRefusal) handleRefusal(error as ApiError);
      else showErrorToast(error);
    },
  });
}
