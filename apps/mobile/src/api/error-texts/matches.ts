export const matchErrorTexts = {};
