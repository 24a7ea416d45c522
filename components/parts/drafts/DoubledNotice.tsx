import { Notice } from '@/components/kit/Notice';

/** For a text, such as "the notes", in which a draft and a later save reworded the same line. */
export function DoubledNotice({ within }: { within: string }) {
  return (
    <Notice
      message={`A line of ${within} was also changed after this draft began. Both wordings are here, so check them.`}
    />
  );
}
