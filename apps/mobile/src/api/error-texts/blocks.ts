export const blockErrorTexts = {};
