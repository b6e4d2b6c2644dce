export { EditTripScreen as default } from '../../../screens/trips/trip-form-screens';
