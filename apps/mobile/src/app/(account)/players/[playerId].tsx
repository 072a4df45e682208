export { PlayerScreen as default } from '../../../features/players/player-screen';
