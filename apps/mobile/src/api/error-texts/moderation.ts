export const moderationErrorTexts = {};
