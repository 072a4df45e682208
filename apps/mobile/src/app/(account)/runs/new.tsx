export { CreateRunScreen as default } from '../../../features/runs/create-run-screen';
