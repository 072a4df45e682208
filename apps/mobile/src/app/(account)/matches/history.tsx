export { MatchHistoryScreen as default } from '../../../features/matches/match-history-screen';
