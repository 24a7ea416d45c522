// The router and the screens are a second script. SQLite's worker needs an idle page to start, and gets one meanwhile.
import './launch';
import { keepForOfflineUse } from '@/lib/device/offlineCopy';

void import('expo-router/entry').then(keepForOfflineUse);
