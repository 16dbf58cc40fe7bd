const NEEDS = ['licenses', 'certifications', 'ceEntries'];

export const credentialsScreens = [
  {
    name: 'Credentials',
    title: 'credentials.title',
    load: () => require('./CredentialsScreen.js').CredentialsScreen,
    needs: NEEDS,
  },
  {
    name: 'License',
    title: 'credentials.license',
    load: () => require('./LicenseScreen.js').LicenseScreen,
    needs: NEEDS,
  },
  {
    name: 'Certification',
    title: 'credentials.certification',
    load: () => require('./CertificationScreen.js').CertificationScreen,
    needs: NEEDS,
  },
  {
    name: 'Renewal',
    title: 'credentials.renewal',
    load: () => require('./RenewalScreen.js').RenewalScreen,
    needs: NEEDS,
  },
  {name: 'Course', title: 'credentials.course', load: () => require('./CourseScreen.js').CourseScreen, needs: NEEDS},
];
