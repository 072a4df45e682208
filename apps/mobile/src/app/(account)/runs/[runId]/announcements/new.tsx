export { PostAnnouncementScreen as default } from '../../../../../features/runs/post-announcement-screen';
