export { ThreadScreen as default } from '../../screens/inbox/thread-screen';
