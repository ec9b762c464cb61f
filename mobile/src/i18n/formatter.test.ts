import { createFormatter } from './formatter';
import { getTranslator } from './instance';
import { matchLanguage } from './languages';

const removeIsolates = (text) => text.replace(/[\u2066-\u2069]/g, '');

test('plural rules come from the polyfill that Hermes needs', () => {
  expect(Intl.PluralRules).toHaveProperty('polyfilled', true);
});

test.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [7, '٧ أيام'],
  [21, '٢١ يومًا'],
  [100, '١٠٠ يوم'],
])('Arabic has its own plural form for %i', (count, expected) => {
  expect(getTranslator('ar')('common.dayCount', { count })).toBe(expected);
});

test.each([
  ['en', 'Friday, 15 January'],
  ['ar', 'الجمعة، ١٥ يناير'],
  ['ur', 'جمعہ، 15 جنوری'],
  ['bn', 'শুক্রবার, ১৫ জানুয়ারি'.normalize()],
  ['ha', 'Jumma’a, 15 ga Janairu'],
])('a date in %s has its names and digits', (language, expected) => {
  expect(
    removeIsolates(createFormatter(language).formatDate('2027-01-15', 'weekdayDayMonth')),
  ).toBe(expected);
});

test.each([
  ['en', '6,236'],
  ['tr', '6.236'],
  ['ar', '٦٬٢٣٦'],
  ['bn', '৬,২৩৬'],
])('a number in %s has its separator and digits', (language, expected) => {
  expect(createFormatter(language).formatNumber(6236)).toBe(expected);
});

test.each([
  ['en', '00:05', '12:05 am'],
  ['en', '12:30', '12:30 pm'],
  ['fr', '19:00', '19:00'],
])('%s shows the time %s as %s', (language, time, expected) => {
  expect(createFormatter(language).formatTime(time)).toBe(expected);
});

test('the Hijri date follows Umm al-Qura', () => {
  expect(createFormatter('en').formatHijriDate('2026-02-18')).toBe('1 Ramadan 1447');
});

test('a date outside the Hijri tables has no Hijri date', () => {
  expect(createFormatter('en').formatHijriDate('2200-01-01')).toBeNull();
});

test('interpolated text is isolated in a right-to-left language', () => {
  expect(getTranslator('ur')('today.greetingNamed', { name: 'Amina' })).toContain(
    '\u2068Amina\u2069',
  );
});

test('interpolated text is not read as a template', () => {
  expect(getTranslator('en')('today.greetingNamed', { name: '$t(common.back)' })).toBe(
    'Salam, $t(common.back)',
  );
});

test.each([
  [['de', 'tr', 'en'], 'tr'],
  [['in'], 'id'],
  [['de', null], 'en'],
])('the device languages %j select %s', (deviceLanguages, expected) => {
  expect(matchLanguage(deviceLanguages)).toBe(expected);
});

test('an Arabic date inside a sentence is not isolated, so it keeps its order', () => {
  const date = createFormatter('ar').formatDate('2028-01-11', 'dayMonthYear');

  expect(getTranslator('ar')('billing.renewsOn', { date })).toContain('في ١١ يناير');
});
