import { customEmulationSchema, emulationFieldsSchema, PRESET_EMULATIONS } from './emulation';
import { parseEmulationForm } from './emulationForm';

const VALID_FORM = { name: 'Kiosk', width: '1080', height: '1920', userAgent: 'Kiosk/1.0' };

test('spaces around a value are removed', () => {
  const result = parseEmulationForm({ name: ' Kiosk ', width: ' 1080', height: '1920 ', userAgent: 'Kiosk/1.0\n' });

  expect(result.value).toEqual({ name: 'Kiosk', width: 1080, height: 1920, userAgent: 'Kiosk/1.0' });
});

test.each([
  ['width', '200', 200],
  ['height', '3840', 3840],
  ['width', '١٣٦٦', 1366],
  ['userAgent', '', ''],
])('the %s %j is accepted', (fieldName, text, expectedValue) => {
  expect(parseEmulationForm({ ...VALID_FORM, [fieldName]: text }).value[fieldName]).toBe(expectedValue);
});

test.each([
  ['name', ' '],
  ['width', ''],
  ['width', '199'],
  ['width', '1e3'],
  ['height', '3841'],
  ['height', '800.5'],
  ['userAgent', 'Kiosk/1.0\r\nCookie: a=b'],
  ['userAgent', 'متصفح'],
])('the %s %j is refused', (fieldName, text) => {
  expect(parseEmulationForm({ ...VALID_FORM, [fieldName]: text }).error).toEqual([fieldName]);
});

test('every invalid field is named, in the order of the form', () => {
  const result = parseEmulationForm({ name: '', width: '', height: '800', userAgent: 'a'.repeat(513) });

  expect(result.error).toEqual(['name', 'width', 'userAgent']);
});

test('a stored emulation whose user agent has a second line is refused', () => {
  const stored = { id: 'a', order: 0, updatedAt: 0, name: 'A', width: 400, height: 400, userAgent: 'A\nCookie: a=b' };

  expect(customEmulationSchema.safeParse(stored).success).toBe(false);
});

test.each(PRESET_EMULATIONS)('the $id preset obeys the rules of a custom emulation', preset => {
  expect(emulationFieldsSchema.safeParse({ ...preset, name: preset.id }).success).toBe(true);
});
