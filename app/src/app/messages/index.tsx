export { MessagesScreen as default } from '../../screens/inbox/messages-screen';
