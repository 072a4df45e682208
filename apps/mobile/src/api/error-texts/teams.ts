export const teamErrorTexts = {};
