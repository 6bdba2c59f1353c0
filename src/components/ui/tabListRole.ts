import { Platform } from 'react-native';

/** iOS maps only `tabbar` to a VoiceOver trait, and Android rejects that role. */
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
