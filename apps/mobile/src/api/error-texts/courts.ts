export const courtErrorTexts = {
  court_already_listed: 'Already listed',
  court_already_named: 'Someone has just named this court',
};
