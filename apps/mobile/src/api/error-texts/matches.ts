export const matchErrorTexts = {
  match_closed: 'This match is already settled',
  match_started: 'This match has already started',
  match_not_started: 'You can enter the score once the match starts',
  match_not_disputed: 'This match is no longer in dispute',
  match_not_confirmed: 'Only a confirmed match can be reversed',
  correction_expired: 'The 10 minutes to correct your score are up',
  proposal_changed: 'The proposed time has changed. Take another look.',
  proposal_unchanged: 'That’s already the agreed time',
  proposal_out_of_range: 'Pick a future time within the next 30 days',
};
