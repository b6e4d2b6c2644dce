export { AddSpotScreen as default } from '../../screens/spots/add-spot-screen';
