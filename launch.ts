import 'expo';
import { startApp } from '@/lib/startup';

startApp();
