export const offerErrorTexts = {};
