export const moderationErrorTexts = {
  conflict_of_interest: 'You’re involved in this one, so another moderator has to handle it',
  target_is_moderator: 'This player is a moderator. Ask the operator to remove the role first',
  report_resolved: 'Another moderator already closed this report',
  target_state_changed: 'Another moderator already changed this',
  merge_destination_invalid: 'Pick a different court within 1 km',
};
