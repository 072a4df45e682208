export { CaseScreen as default } from '../../../features/moderation/case-screen';
