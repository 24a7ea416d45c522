import { useLocalSearchParams } from 'expo-router';
import { EditorScreen } from '@/components/screens/editor/EditorScreen';
import { OnceOpen } from '@/components/screens/frame/OnceOpen';
import type { EditorRequest } from '@/lib/journal/editorSession';

export default function EditRoute() {
  const request = useLocalSearchParams<EditorRequest>();
  return (
    <OnceOpen>
      <EditorScreen {...request} />
    </OnceOpen>
  );
}
