export { PlayerSearchScreen as default } from '../../../features/players/player-search-screen';
