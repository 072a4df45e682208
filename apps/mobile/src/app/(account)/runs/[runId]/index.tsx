export { RunDetailScreen as default } from '../../../../features/runs/run-detail-screen';
