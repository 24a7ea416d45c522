// Where Hermes answers otherwise than Node.

/** Hermes rolls a month past 12 over into the next years, where V8 gives an invalid date. */
export function rollMonthsOver() {
  const Real = Date;
  beforeEach(() => {
    globalThis.Date = new Proxy(Real, {
      construct(target, parts, made) {
        const [, year, month, date] = /^(\d{4})-(\d\d)-(\d\d)T12:00:00Z$/.exec(parts[0]) ?? [];
        return Reflect.construct(target, year ? [Real.UTC(year, month - 1, date, 12)] : parts, made);
      },
    });
  });
  afterEach(() => (globalThis.Date = Real));
}

/** On Android the calendar that a locale tag asks for makes no difference. */
export function ignoreCalendarRequests() {
  const Real = Intl.DateTimeFormat;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((tag, options) => new Real(tag?.replace(/-u-.*/, ''), options));
}
