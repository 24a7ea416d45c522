import { memo } from 'react';
import { AddressField } from '@/components/editor/AddressField';
import { CompanionsField } from '@/components/editor/CompanionsField';
import { DateFields } from '@/components/editor/DateFields';
import { BudgetField, CurrencyField } from '@/components/editor/MoneyFields';
import { PhotosField } from '@/components/editor/PhotosField';
import { RatingField } from '@/components/editor/RatingField';
import { DescriptionField, NotesField, TitleField } from '@/components/editor/TextFields';
import { Notice } from '@/components/Notice';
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
