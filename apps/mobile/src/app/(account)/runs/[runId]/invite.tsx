export { InvitePlayersScreen as default } from '../../../../features/runs/invite-players-screen';
