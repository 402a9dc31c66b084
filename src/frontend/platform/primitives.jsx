/**
 * The boxes and words that screens are drawn with. A box that measures itself or follows a drag needs react-native's
 * own View.
 */
export { Text, View } from 'react-native'
