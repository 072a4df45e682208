export interface ErrorReporter {
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
  reportFailedCall: (call: { routeName: string; code: string }) => void;
}
