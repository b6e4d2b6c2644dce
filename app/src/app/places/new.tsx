export { SuggestPlaceScreen as default } from '../../screens/explore/suggest-place-screen';
