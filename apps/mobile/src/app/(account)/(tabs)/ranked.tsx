export { RankedScreen as default } from '../../../features/ranked/ranked-screen';
