export const chatErrorTexts = {};
