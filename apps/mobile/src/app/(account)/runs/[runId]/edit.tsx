export { EditRunScreen as default } from '../../../../features/runs/edit-run-screen';
