import 'expo';
import { watchBrowserBack } from '@/lib/browserBack';
import { startApp } from '@/lib/startup';

startApp();
watchBrowserBack();
