export { MyListingsScreen as default } from '../../screens/gear/gear-screen';
