export { RiderScreen as default } from '../../screens/riders/rider-screen';
