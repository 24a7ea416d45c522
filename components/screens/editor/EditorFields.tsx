import { memo } from 'react';
import { Notice } from '@/components/kit/Notice';
import { DoubledNotice } from '@/components/parts/drafts/DoubledNotice';
import { AddressField } from '@/components/screens/editor/AddressField';
import { CompanionsField } from '@/components/screens/editor/CompanionsField';
import { DateFields } from '@/components/screens/editor/DateFields';
import { BudgetField, CurrencyField } from '@/components/screens/editor/MoneyFields';
import { PhotosField } from '@/components/screens/editor/PhotosField';
import { RatingField } from '@/components/screens/editor/RatingField';
import { DescriptionField, NotesField, TitleField } from '@/components/screens/editor/TextFields';
import type { EditorSession } from '@/lib/journal/editorSession';

/** The fields that can have an error, from the top of the form down. */
export const FIELD_ORDER = [
  'title',
  'startDate',
  'endDate',
  'place',
  'description',
  'notes',
  'companions',
  'budget',
  'currency',
  'photos',
] as const;

export const EditorFields = memo(function EditorFields({ session }: { session: EditorSession }) {
  return (
    <>
      {session.resumed && <Notice message="This is your unsaved draft." />}
      {session.doubled?.map((name) => (
        <DoubledNotice key={name} within={`the ${name}`} />
      ))}
      <TitleField autoFocus={session.form.title === ''} />
      <DateFields session={session} />
      <AddressField />
      <DescriptionField />
      <NotesField />
      <CompanionsField last={session.lastCompanions} />
      <BudgetField />
      <CurrencyField />
      <RatingField />
      <PhotosField />
    </>
  );
});
