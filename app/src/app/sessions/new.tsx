export { NewSessionScreen as default } from '../../screens/sessions/new-session-screen';
