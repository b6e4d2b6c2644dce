export { EditPlaceScreen as default } from '../../../screens/moderation/edit-screens';
