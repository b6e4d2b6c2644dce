export { ListingScreen as default } from '../../../screens/gear/listing-screen';
