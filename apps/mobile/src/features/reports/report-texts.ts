import type { ReportReason } from '@streetball/core/rules/reports';

export const REASON_TEXTS: Record<ReportReason, { title: string; description: string }> = {
  harassment: { title: 'Harassment or threats', description: 'Bullying, intimidation or unwanted contact' },
  hate_speech: { title: 'Hate speech', description: 'Slurs or attacks on who someone is' },
  minor_safety: { title: 'A young player is at risk', description: 'Goes to the front of the queue' },
  spam: { title: 'Spam or scam', description: 'Ads, fake accounts or asking for money' },
  offensive_name: { title: 'Offensive name', description: 'Abusive, or pretending to be someone else' },
  wrong_age: { title: 'Wrong age', description: 'Older or younger than they signed up as' },
  cheating: { title: 'Cheating', description: 'Made-up games or rating boosting' },
  wrong_score: { title: 'Wrong score', description: 'The result isn’t what happened' },
  wrong_details: { title: 'Wrong details', description: 'The name, pin or hoops are off' },
  duplicate_court: { title: 'Duplicate court', description: 'It’s on the map twice' },
  no_court: { title: 'No public court here', description: 'Gone, private or never there' },
  other: { title: 'Something else', description: 'Tell us below' },
  unresolved_dispute: { title: 'Unresolved dispute', description: 'The sides still disagree after 48 hours' },
  repeated_opponents: { title: 'Repeated opponents', description: 'The same players met unusually often' },
};
