export const chatErrorTexts = {
  direct_message_refused: 'You can’t message this player',
};
