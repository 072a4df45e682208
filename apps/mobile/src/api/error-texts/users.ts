export const userErrorTexts = {
  display_name_taken: 'That name is taken',
  below_minimum_age: 'Streetball is 13+',
  ranked_age_required: 'Ranked is 16+',
};
