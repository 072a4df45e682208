export const teamErrorTexts = {
  roster_too_small: 'A team needs 3 active players for 3v3',
  roster_under_sixteen: 'Everyone on the roster must be 16+ for ranked',
  roster_full: 'The roster is full: 8 players, invites included',
  rosters_overlap: 'Teams that share a player can’t meet',
  lineup_not_on_roster: 'Someone in that lineup has left the team',
  team_limit_reached: 'You’re on 20 teams. Leave one first.',
  team_not_recruiting: 'This team isn’t taking requests',
  team_in_ranked_play: 'This team has ranked games lined up, and ranked is 16+',
  team_court_required: 'Pick a home court so nearby players can find you',
  player_unavailable: 'That player can’t be added right now',
};
