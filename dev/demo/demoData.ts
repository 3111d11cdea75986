import type { Slot } from '../../src/domain/slots';

export const DEMO_ADMINISTRATOR_EMAIL = 'demo@example.com';
export const DEMO_EXPERT_EMAIL = 'expert@example.com';

/** The fake drive rejects this vehicle's last photo, so its status is error. */
export const REJECTED_PLATE = 'Х576ЕТ 177';
/** The fake drive delays this vehicle's last photo, so its status stays uploading for a while. */
export const DELAYED_PLATE = 'С260АР 190';

export interface DemoInspection {
  plate: string;
  note?: string;
  /** `time` is the station's, as HH:mm. */
  start: { minutesAgo: number } | { daysAgo: number; time: string };
  /** From the start to the first exit photo. A draft has none. */
  durationMinutes?: number;
  /** Makes a draft with this many photos. */
  draftPhotoCount?: number;
  retakenSlot?: Slot;
  /** The exit photos never leave the author's phone, so the status is waiting. */
  hasUnsentExitPhotos?: boolean;
  isByAdministrator?: boolean;
}

/** Newest first, so that the top of the log fills first. */
export const STATION_INSPECTIONS: DemoInspection[] = [
  {
    plate: 'Т058ВЕ 750',
    start: { minutesAgo: 74 },
    durationMinutes: 27,
    hasUnsentExitPhotos: true,
  },
  {
    plate: 'О615РУ 197',
    start: { minutesAgo: 118 },
    durationMinutes: 31,
    retakenSlot: 'exit-2',
    note: 'Задний номер был в грязи, пересняли',
  },
  { plate: REJECTED_PLATE, start: { minutesAgo: 163 }, durationMinutes: 24 },
  { plate: 'Р119НХ 69', start: { daysAgo: 1, time: '16:42' }, durationMinutes: 29 },
  {
    plate: 'Н334СА 777',
    start: { daysAgo: 1, time: '10:15' },
    durationMinutes: 12,
    note: 'Повторный осмотр после регулировки фар',
    isByAdministrator: true,
  },
  { plate: 'У392ОС 790', start: { daysAgo: 2, time: '13:08' }, durationMinutes: 33 },
  {
    plate: 'К482МН 799',
    start: { daysAgo: 3, time: '11:27' },
    durationMinutes: 38,
    note: 'Такси, договор с автопарком',
  },
  {
    plate: 'А704МВ 33',
    start: { daysAgo: 4, time: '15:51' },
    durationMinutes: 26,
    isByAdministrator: true,
  },
  { plate: 'М721КО 77', start: { daysAgo: 5, time: '09:34' }, durationMinutes: 30 },
  {
    plate: 'Е907ТХ 50',
    start: { daysAgo: 6, time: '12:46' },
    durationMinutes: 28,
    note: 'Для постановки на учёт',
  },
];

export const DRAFTS: DemoInspection[] = [
  { plate: 'А123ВС 77', start: { minutesAgo: 21 }, draftPhotoCount: 4 },
  { plate: 'М468ТА 150', start: { minutesAgo: 3 }, draftPhotoCount: 2 },
];

export const JUST_ACCEPTED_INSPECTION: DemoInspection = {
  plate: DELAYED_PLATE,
  start: { minutesAgo: 31 },
  durationMinutes: 28,
};
