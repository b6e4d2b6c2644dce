export { GearScreen as default } from '../../screens/gear/gear-screen';
