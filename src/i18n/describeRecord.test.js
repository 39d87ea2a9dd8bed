import { createI18n } from './createI18n';
import { describeRecord } from './describeRecord';

it('describes a kind from a newer server without reading its record', () => {
  expect(describeRecord({ t: createI18n('en').t }, { kind: 'insulation_test', record: {} })).toMatchObject({
    title: 'Other record',
    detail: 'Update the app to see this record.',
  });
});
