export { EditListingScreen as default } from '../../../screens/gear/listing-form-screens';
