import { useLocalSearchParams } from 'expo-router';
import { EditorScreen } from '@/components/editor/EditorScreen';
import type { EditorRequest } from '@/lib/journal/editorSession';
import { useJournal } from '@/lib/journal/store';

export default function EditRoute() {
  const request = useLocalSearchParams<EditorRequest>();
  // A link can arrive before the drafts have been read.
  return useJournal((journal) => journal.loaded !== 'none') && <EditorScreen {...request} />;
}
