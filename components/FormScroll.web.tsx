import { Fragment } from 'react';
import { ScrollView } from 'react-native';

// A browser keeps the focused field in view by itself.
export const FormScroll = ScrollView;
export const KeyboardWatcher = Fragment;
