export { EditCourtScreen as default } from '../../../../features/courts/edit-court-screen';
