import { Bed } from '@/components/kit/icons';
import { SwitchRow } from '@/components/kit/SwitchRow';

export function SleepingSwitch(props: { on: boolean; onChange: (on: boolean) => void }) {
  return <SwitchRow icon={Bed} label="Sleeping here" hint="From this night until the next bed" {...props} />;
}
