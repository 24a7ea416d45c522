import { reasonOf } from '@/lib/rules/text/reason';
import { nativeError } from '@/test/fakes/nativeError';

test.each([
  [nativeError('Turn on iCloud Drive for this app in system settings'), /^Turn on iCloud Drive.* settings$/],
  [nativeError('Error code 13: database or disk is full'), /^This device is out of storage space/],
  [nativeError("uri 'content://provider/7' does not exist"), /^The phone could not do that/],
  [
    new Error("Call to function 'A.b' has been rejected.\n→ Caused by: java.lang.SecurityException: No"),
    /^The system refused/,
  ],
  [new Error('Trip 1 ("Offline week"), title: Enter a title'), /^Trip 1 /],
])('error %# is put in plain words', (error, words) => {
  expect(reasonOf(error)).toMatch(words);
});
