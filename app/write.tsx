import { useLocalSearchParams } from 'expo-router';
import { OnceOpen } from '@/components/screens/frame/OnceOpen';
import { type WriterRequest, WriterScreen } from '@/components/screens/writer/WriterScreen';

export default function WriteRoute() {
  const request = useLocalSearchParams<WriterRequest>();
  return (
    <OnceOpen>
      <WriterScreen {...request} />
    </OnceOpen>
  );
}
