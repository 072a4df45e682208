export const reportErrorTexts = {};
