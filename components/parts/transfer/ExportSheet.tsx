import { useState } from 'react';
import { ScrollView } from 'react-native';
import {
  BookOpen,
  CalendarDays,
  FileText,
  type LucideIcon,
  NotebookPen,
  TableIcon,
  Wallet,
} from '@/components/kit/icons';
import { OptionRow } from '@/components/kit/OptionRow';
import { pageContent } from '@/components/kit/Page';
import { Card } from '@/components/kit/Section';
import { Sheet } from '@/components/kit/Sheet';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { runExport } from '@/components/parts/backup/backupActions';
import { showOverlay } from '@/components/shell/overlays';
import { type ExportForm, exportJournalAs, exportTripAs } from '@/lib/transfer/exportAs';

const FORMS: { form: ExportForm; label: string; hint: string; icon: LucideIcon }[] = [
  { form: 'html', label: 'Readable page', hint: 'Facts, notes and days, to read or print', icon: BookOpen },
  { form: 'csv', label: 'Spreadsheet', hint: 'A row a trip, without plans or diary', icon: TableIcon },
  { form: 'ics', label: 'Calendar file', hint: 'Title, dates, places and description only', icon: CalendarDays },
  { form: 'txt', label: 'Plain text', hint: 'To send to a companion', icon: FileText },
];

function ExportSheet({ tripId, onClose }: { tripId?: string; onClose: () => void }) {
  const [include, setInclude] = useState({ diary: false, budget: false });
  const run = (form: ExportForm): void => {
    onClose();
    void runExport((report) =>
      tripId ? exportTripAs(form, tripId, include).then(() => 0) : exportJournalAs(form, report),
    );
  };
  return (
    <Sheet title={tripId ? 'Export this trip' : 'Export every trip'} onClose={onClose}>
      <ScrollView contentContainerStyle={pageContent}>
        {tripId && (
          <Card flush ruled>
            <SwitchRow
              icon={NotebookPen}
              label="Include diary"
              on={include.diary}
              onChange={(diary) => setInclude({ ...include, diary })}
            />
            <SwitchRow
              icon={Wallet}
              label="Include budget"
              on={include.budget}
              onChange={(budget) => setInclude({ ...include, budget })}
            />
          </Card>
        )}
        <Card flush ruled>
          {FORMS.filter(({ form }) => tripId || form !== 'txt').map(({ form, ...row }) => (
            <OptionRow key={form} byLabel {...row} onPress={() => run(form)} />
          ))}
        </Card>
      </ScrollView>
    </Sheet>
  );
}

/** Offers the forms that one trip, or else the whole journal, can be taken out in. */
export function offerExport(tripId?: string): void {
  showOverlay((close) => <ExportSheet tripId={tripId} onClose={close} />);
}
