import { MAX_ANNOUNCEMENT_COUNT, MAX_SERIES_COUNT } from '@streetball/core/rules/runs';

export const runErrorTexts = {
  start_too_soon: 'Pick a time at least 15 minutes from now',
  start_too_late: 'Pick a time within the next 14 days',
  cap_below_player_count: 'More players than that have already joined',
  run_cancelled: 'This run was cancelled',
  run_done: 'This run is over',
  run_full: 'This run is full',
  join_not_allowed: 'You can’t join this run',
  skill_out_of_range: 'Your skill level is outside this run’s limit',
  waitlist_full: 'The waitlist is full too',
  too_many_weekly_runs: `You already host ${MAX_SERIES_COUNT} weekly runs. End one to start another.`,
  too_many_announcements: `A run can have up to ${MAX_ANNOUNCEMENT_COUNT} announcements`,
  too_few_run_players: 'You need at least two players to make teams',
  run_invitation_not_allowed: 'You can’t invite this player',
  invitee_skill_out_of_range: 'Their skill level is outside this run’s limit',
};
