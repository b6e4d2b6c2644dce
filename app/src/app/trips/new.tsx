export { NewTripScreen as default } from '../../screens/trips/trip-form-screens';
