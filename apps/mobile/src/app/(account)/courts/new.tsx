export { AddCourtScreen as default } from '../../../features/courts/add-court-screen';
