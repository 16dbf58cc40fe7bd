export function testLicense(fields) {
  return {
    id: 'license-1',
    state: 'TX',
    type: 'RN',
    numberSuffix: '1234',
    expiresOn: '2027-08-31',
    cycleYears: 2,
    cycleStartsOn: '2025-09-01',
    ceRequiredHours: 20,
    pastCycles: [],
    ...fields,
  };
}

export function testCertification({kind = 'BLS', ...fields} = {}) {
  return {id: `certification-${kind}`, kind, name: '', expiresOn: '2027-12-31', ...fields};
}

export function testCourse({title = 'Sepsis update', ...fields} = {}) {
  return {id: `course-${title}`, title, provider: 'Test Provider', hours: 2, date: '2026-06-01', ...fields};
}
