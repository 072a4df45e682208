import type { ReportSummary } from '@streetball/core/contract/moderation-views';
import { isSystemReportReason } from '@streetball/core/rules/reports';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { AvatarLink } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { joinDetails } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { REASON_TEXTS } from '../reports/report-texts';
import { ActionSheet, ReportIdContext } from './action-sheet';
import { CaseSections } from './case-sections';
import { EvidenceSection } from './evidence-section';
import { ReportStatusTag, useDayAndTimeText } from './record-rows';
import { TargetCard } from './target-card';

const TITLE = 'Report';

function ReportHeader({ report }: { report: ReportSummary }): ReactNode {
  const { reporter, reason, details } = report;
  const timeText = useDayAndTimeText(report.createdAt);
  const anonymousText = isSystemReportReason(reason) ? 'Raised automatically' : 'From a deleted account';
  return (
    <Column gap={8}>
      <Row>
        <ReportStatusTag report={report} />
      </Row>
      <Text variant="title">{REASON_TEXTS[reason].title}</Text>
      <Row>
        {reporter && <AvatarLink id={reporter.id} name={reporter.displayName} size={24} />}
        <Text variant="caption">
          {joinDetails(reporter ? `From ${reporter.displayName}` : anonymousText, timeText)}
        </Text>
      </Row>
      {details !== '' && <Text selectable>{isSystemReportReason(reason) ? details : `“${details}”`}</Text>}
    </Column>
  );
}

function DismissButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Dismiss report" variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          routeName="dismissReport"
          input={{}}
          title="Dismiss this report?"
          consequence="Nothing changes, and the reporter is told that no further action is needed."
          confirmLabel="Dismiss"
          successText="Report dismissed"
          onSuccess={navigateBack}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ReportDetailScreen(): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const query = useApiQuery('getReport', { reportId }, { topics: ['account:moderation'] });
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ report, evidence, ...moderationCase }) => (
        <ReportIdContext value={report.id}>
          <Screen
            title={TITLE}
            gap={20}
            onRefresh={query.refetch}
            footer={
              report.status === 'open' && !moderationCase.hasConflictOfInterest ? (
                <DismissButton />
              ) : (
                <Button label="Done" onPress={navigateBack} />
              )
            }
          >
            <ReportHeader report={report} />
            <TargetCard target={moderationCase.target} />
            <EvidenceSection evidence={evidence} />
            <CaseSections moderationCase={moderationCase} reportsTitle="Other reports" />
          </Screen>
        </ReportIdContext>
      )}
    </QueryScreen>
  );
}
