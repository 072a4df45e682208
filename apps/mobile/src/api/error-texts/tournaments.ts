export const tournamentErrorTexts = {};
