import { Platform } from 'react-native';

/** The role `tab` maps to no accessibility trait on iOS. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
