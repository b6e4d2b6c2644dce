export { NewListingScreen as default } from '../../screens/gear/listing-form-screens';
