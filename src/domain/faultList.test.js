import { searchFaults, sortFaults } from './faultList';

const FAULTS = [
  {
    id: 1,
    lightCode: 'RCL-09L-071',
    category: 'lamp_out',
    severity: 'high',
    description: '',
    reportedAt: '2027-01-03T00:00:00.000Z',
  },
  {
    id: 2,
    lightCode: 'TCL-A-204',
    category: 'dim',
    severity: 'low',
    description: 'Rubber on the prism',
    reportedAt: '2027-01-01T00:00:00.000Z',
  },
  {
    id: 3,
    lightCode: 'TCL-A-205',
    category: 'dim',
    severity: 'high',
    description: '',
    reportedAt: '2027-01-02T00:00:00.000Z',
  },
];

const getIds = (faults) => faults.map((fault) => fault.id);

test.each([
  ['newest', [1, 3, 2]],
  ['oldest', [2, 3, 1]],
  ['severity', [3, 1, 2]],
])('the sort order %s gives %j', (sortOrder, expectedIds) => {
  expect(getIds(sortFaults(FAULTS, sortOrder))).toEqual(expectedIds);
});

test.each([
  ['tcl a', [2, 3]],
  ['LAMP OUT', [1]],
  ['prism', [2]],
  [' ', [1, 2, 3]],
  ['papi', []],
])('the search text %j finds %j', (searchText, expectedIds) => {
  const getCategoryLabel = (category) => ({ lamp_out: 'Lamp out', dim: 'Dim' })[category];

  expect(getIds(searchFaults(FAULTS, { searchText, getCategoryLabel }))).toEqual(expectedIds);
});
