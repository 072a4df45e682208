export { ModerationSearchScreen as default } from '../../../features/moderation/moderation-search-screen';
