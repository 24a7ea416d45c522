import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

// A browser shrinks the page and keeps the focused field in view by itself.
export const FormScroll = ScrollView;
export const AboveKeyboard = View;
export const KeyboardWatcher = Fragment;
