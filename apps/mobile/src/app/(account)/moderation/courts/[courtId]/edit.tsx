export { ModerateCourtScreen as default } from '../../../../../features/moderation/moderate-court-screen';
