export const checkInErrorTexts = {
  too_far_from_court: 'You’re too far from this court to check in',
};
