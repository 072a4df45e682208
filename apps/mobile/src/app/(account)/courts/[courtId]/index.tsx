export { CourtScreen as default } from '../../../../features/court-activity/court-screen';
