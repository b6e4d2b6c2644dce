export { TripScreen as default } from '../../../screens/trips/trip-screen';
