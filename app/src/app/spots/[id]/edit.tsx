export { EditSpotScreen as default } from '../../../screens/moderation/edit-screens';
