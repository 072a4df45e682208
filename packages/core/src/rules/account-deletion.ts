// The app and the public deletion page both show these lists. They summarise the server's retention table.

export const ERASED_DATA_DESCRIPTIONS = [
  'Your email, name, birth date, home court and location',
  'The text of every message you sent, and your notifications',
  'Your place on leaderboards, with any crowns and titles',
  'Your upcoming runs, offers, matches and tournaments. Ones you host are cancelled',
  'Your spot on teams. If you’re captain, the longest-serving teammate takes over',
];

export const RETAINED_DATA_DESCRIPTIONS = [
  'Confirmed matches and brackets, under the name “Deleted player”, so other players’ ratings stay right',
  'Scores already submitted, which still settle',
  'Courts you added, without your name',
  'Anything copied into a report, for 90 days, visible only to moderators',
  'If you’re suspended, a scrambled form of your email, which can’t sign up again for 90 days',
];
