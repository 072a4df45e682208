export const checkInErrorTexts = {};
