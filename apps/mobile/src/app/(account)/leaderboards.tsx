export { LeaderboardsScreen as default } from '../../features/ratings/leaderboards-screen';
