export { SpotScreen as default } from '../../../screens/spots/spot-screen';
