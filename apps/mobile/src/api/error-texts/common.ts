export const commonErrorTexts = {
  invalid_input: 'Something in that isn’t valid. Check it and try again.',
  unauthenticated: 'Sign in again to continue',
  profile_required: 'Finish your profile first',
  forbidden: 'Not allowed',
  not_found: 'That isn’t here anymore',
  id_conflict: 'Not allowed',
  payload_too_large: 'That’s too long to send',
  name_not_allowed: 'Pick a different name',
  rate_limited: 'You’re doing that a lot. Try again later.',
  internal_error: 'Something went wrong on our side. Try again.',
};
