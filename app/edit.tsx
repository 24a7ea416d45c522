import { useLocalSearchParams } from 'expo-router';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { useJournal } from '@/lib/journal/store';
import type { EditorRequest } from '@/lib/navigate';

export default function EditRoute() {
  const request = useLocalSearchParams<EditorRequest>();
  // A link can arrive before the drafts have been read.
  return useJournal((journal) => journal.loaded !== 'none') && <EditorScreen {...request} />;
}
