export const runErrorTexts = {
  start_too_soon: 'Pick a time at least 15 minutes from now',
  start_too_late: 'Pick a time within the next 14 days',
  cap_below_player_count: 'More players than that have already joined',
  run_cancelled: 'This run was cancelled',
  run_done: 'This run is over',
  run_full: 'This run is full',
  removed_from_run: 'You can’t join this run',
  skill_out_of_range: 'Your skill level is outside this run’s limit',
};
