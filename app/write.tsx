import { useLocalSearchParams } from 'expo-router';
import { OnceOpen } from '@/components/shell/OnceOpen';
import { type WriterRequest, WriterScreen } from '@/components/writer/WriterScreen';

export default function WriteRoute() {
  const request = useLocalSearchParams<WriterRequest>();
  return (
    <OnceOpen>
      <WriterScreen {...request} />
    </OnceOpen>
  );
}
