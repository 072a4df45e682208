export { CreateOfferScreen as default } from '../../../features/offers/create-offer-screen';
