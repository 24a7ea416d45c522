import 'expo';
import { watchBrowserBack } from '@/components/shell/browserBack';
import { startApp } from '@/lib/startup';

startApp();
watchBrowserBack();
