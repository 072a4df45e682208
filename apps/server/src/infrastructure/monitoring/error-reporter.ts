export interface ErrorReport {
  /** Already redacted. */
  error: Error;
  /** Names the failed operation, such as `request failed: /v1/runs/:runId`. */
  operation: string;
  userId: string | undefined;
}

export interface ErrorReporter {
  reportError: (report: ErrorReport) => void;
  /** Resolves when every report has been sent, or after a timeout. */
  flushReports: () => Promise<void>;
}
