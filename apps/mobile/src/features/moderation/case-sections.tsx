import type { ModerationCase } from '@streetball/core/contract/moderation-views';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { List } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { CourtActions } from './court-actions';
import { MatchActions } from './match-actions';
import { PlayerActions } from './player-actions';
import { AuditEntryRow, ReportRow } from './record-rows';
import { TeamActions } from './team-actions';

function TargetActions({ target, hasConflictOfInterest }: ModerationCase): ReactNode {
  if (hasConflictOfInterest) {
    return (
      <Notice
        icon={WarningCircleIcon}
        title="You’re involved in this one"
        message="Another moderator has to handle it."
      />
    );
  }
  switch (target.type) {
    case 'user':
      return <PlayerActions user={target} />;
    case 'message':
      return <PlayerActions user={target.sender} message={target} />;
    case 'court':
      return <CourtActions court={target} />;
    case 'team':
      return <TeamActions team={target} />;
    case 'match':
      return <MatchActions match={target} />;
  }
}

/** What a moderator can do about a target, followed by its record. */
export function CaseSections({
  moderationCase,
  reportsTitle,
}: {
  moderationCase: ModerationCase;
  reportsTitle: string;
}): ReactNode {
  const { relatedReports, auditEntries } = moderationCase;
  return (
    <>
      <Section title="Actions">
        <TargetActions {...moderationCase} />
      </Section>
      {relatedReports.length > 0 && (
        <Section title={reportsTitle} gap={0}>
          <List>
            {relatedReports.map((report) => (
              <ReportRow key={report.id} report={report} />
            ))}
          </List>
        </Section>
      )}
      {auditEntries.length > 0 && (
        <Section title="History" gap={0}>
          <List>
            {auditEntries.map((entry) => (
              <AuditEntryRow key={entry.id} entry={entry} />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}
