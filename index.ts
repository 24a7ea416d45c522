// The journal starts opening before the router loads, so the two overlap.
import './launch';
import 'expo-router/entry';
