export { ModerationScreen as default } from '../screens/moderation/moderation-screen';
