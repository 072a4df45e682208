export { MatchScreen as default } from '../../../features/matches/match-screen';
