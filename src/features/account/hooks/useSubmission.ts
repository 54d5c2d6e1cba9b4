import { useMutation, type MutateOptions } from '@tanstack/react-query';
import { getErrorKind, isSessionError } from '../../../api/errors';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { useIsSignedIn } from '../../../store/session';

export interface SubmissionStatus {
  isPending: boolean;
  isRetrying: boolean;
  error: Error | null;
}

interface Submission<Variables> {
  status: SubmissionStatus;
  isSuccess: boolean;
  /** Never rejects, and does nothing while a submission is pending. */
  submit: (variables: Variables) => Promise<void>;
  clearError: () => void;
}

/** A form's request, repeated once if it times out. `callbacks` run only while the form is mounted. */
export function useSubmission<Result, Variables = void>(
  sendRequest: (variables: Variables) => Promise<Result>,
  callbacks?: MutateOptions<Result, Error, Variables>,
): Submission<Variables> {
  const { mutateAsync, reset, isPending, isSuccess, failureCount, error } =
    useMutation({
      mutationFn: sendRequest,
      retry: (retryCount, failure) =>
        retryCount === 0 && getErrorKind(failure) === 'timeout',
      retryDelay: 0,
      // Variables and results include addresses, codes and tokens.
      gcTime: 0,
    });

  const { runTask } = useSingleFlight((variables: Variables) =>
    Promise.allSettled([mutateAsync(variables, callbacks)]),
  );

  // A new sign-in resolves the error of a refused token.
  const isErrorResolved = useIsSignedIn() && isSessionError(error);

  function clearError(): void {
    if (error) {
      reset();
    }
  }

  return {
    status: {
      isPending,
      isRetrying: isPending && failureCount > 0,
      error: isErrorResolved ? null : error,
    },
    isSuccess,
    submit: runTask,
    clearError,
  };
}
