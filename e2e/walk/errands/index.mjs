// An errand starts at the tabs, does one thing through the screens, does the same to `walker.model`, and ends at most one
// Back from the tabs. If the app offers Undo for it, it returns what `walker.offered` gives. To add one, list it here.
import { continueADraft, discardADraft, draftAForm, draftAText } from './drafts.mjs';
import { addTrip, editTrip, keepTheirDates, moveDays, planAgain } from './editor.mjs';
import { addMissingTrips, importSpreadsheet, restoreAnExport } from './files.mjs';
import { potter } from './pottering.mjs';
import { insertADay, removeADay } from './resizing.mjs';
import { deleteATrip, putBack, rate } from './wholeTrips.mjs';
import { bringBackAVersion, joinDiaries, pasteAPlan, swapPlans, tickABox, typeOver, write } from './writing.mjs';

export const ERRANDS = [
  addTrip,
  editTrip,
  moveDays,
  keepTheirDates,
  planAgain,
  write,
  typeOver,
  bringBackAVersion,
  tickABox,
  swapPlans,
  joinDiaries,
  pasteAPlan,
  insertADay,
  removeADay,
  draftAText,
  draftAForm,
  continueADraft,
  discardADraft,
  rate,
  deleteATrip,
  putBack,
  addMissingTrips,
  importSpreadsheet,
  restoreAnExport,
  potter,
];
