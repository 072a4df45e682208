import type { ApiError } from '@streetball/core/contract/api-error';
import type { ErrorCode } from '@streetball/core/contract/error-codes';
import type { RouteInput, RouteName, RouteOutput } from '@streetball/core/contract/routes';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { showToast } from '../ui/toast';
import { useDiscardGuard } from '../ui/use-discard-guard';
import { getErrorText } from './error-texts/error-texts';
import { useApiMutation } from './use-api-mutation';
import type { FormValues } from './use-route-form';

interface FormSubmissionOptions<Name extends RouteName> {
  /** Runs after the discard guard is released, so it can navigate. */
  onSuccess: (output: RouteOutput<Name>) => void;
  /** A refusal with one of these codes becomes the error of that field. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, FieldPath<FormValues<Name>>>>;
  /** A refusal with one of these codes goes to its handler. Every other failure shows a toast. */
  onRefusal?: Partial<Record<ErrorCode, (error: ApiError) => void>>;
  /** Entries of the route's input that the screen holds outside the form. */
  extraInput?: Partial<RouteInput<Name>>;
  /** Enables the discard guard. The default is the form's `isDirty`. */
  hasUnsavedInput?: boolean;
}

interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
}

/** The field can be scrolled out of view, and the press would seem to do nothing. */
export function showInvalidFormToast(): void {
  showToast('Check the marked fields', WarningCircleIcon);
}

/** Validates a `useRouteForm` form, sends it to its route, and asks before the screen closes with unsaved input. */
export function useFormSubmission<Name extends RouteName>(
  name: Name,
  form: UseFormReturn<FormValues<Name>>,
  { onSuccess, fieldsByErrorCode = {}, onRefusal, extraInput, hasUnsavedInput }: FormSubmissionOptions<Name>,
): FormSubmission {
  const markSaved = useDiscardGuard(hasUnsavedInput ?? form.formState.isDirty);

  function showFieldError(error: ApiError): void {
    const fieldName = fieldsByErrorCode[error.code];
    if (fieldName) form.setError(fieldName, { message: getErrorText(error) }, { shouldFocus: true });
    showInvalidFormToast();
  }

  const mutation = useApiMutation(name, {
    onSuccess(output) {
      markSaved();
      onSuccess(output);
    },
    onRefusal: {
      ...Object.fromEntries(Object.keys(fieldsByErrorCode).map((code) => [code, showFieldError])),
      ...onRefusal,
    },
  });
  const validateAndSubmit = form.handleSubmit(
    (values) => mutation.mutate({ ...values, ...extraInput }),
    showInvalidFormToast,
  );
  return { submitForm: () => void validateAndSubmit(), isSubmitting: mutation.isPending };
}
