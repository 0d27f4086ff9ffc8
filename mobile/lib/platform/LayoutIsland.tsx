/** A box whose contents change on every keystroke. Only browsers need help with that. */
export { View as LayoutIsland } from 'react-native';
