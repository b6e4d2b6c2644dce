export { PlaceScreen as default } from '../../../screens/explore/place-screen';
