export const blockErrorTexts = {
  block_limit_reached: 'You’ve blocked as many players as you can. Unblock someone first',
};
